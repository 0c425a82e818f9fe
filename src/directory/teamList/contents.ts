// What a column's values look like, whatever its heading says.
import { isEmail } from '../details';
import { isScientific, plainNumber, repairedEmail, repairedPhone } from './repairs';
import { isNo, isYes, wordsOf } from './words';

/** A column's values that say something, in order. */
export type Values = readonly string[];

const SAMPLE = 60;

export function shareOf(values: Values, fits: (value: string) => boolean): number {
  const sample = values.slice(0, SAMPLE);
  return sample.filter((value) => fits(value.slice(0, 200))).length / Math.max(1, sample.length);
}

export const mostly = (values: Values, fits: (value: string) => boolean): boolean => shareOf(values, fits) > 0.5;

const DATE = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}($|[ T,])|^\d{1,2}:\d\d|^[a-z]{3,9}\.? \d{1,2},? \d{4}/i;
const STATES = new Set(
  `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA PR
   RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB NL NS ON PE QC SK`.split(/\s+/),
);
const STREET =
  /^(\d+\w? .*\b(st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|way|hwy|highway|pkwy|pl|place|ter|terrace|cir|circle|trl|trail|route)\b|p\.? ?o\.? box \d)|, ?[a-z]{2},? \d{5}/i;

export const looksLikeDate = (value: string): boolean => DATE.test(value);
export const looksLikeEmail = (value: string): boolean => isEmail(repairedEmail(value).split(/[\s,;]/)[0] ?? '');
export const looksLikeNumber = (value: string): boolean => /^(#|no\.? ?|team #?|\$)?\d[\d.,]*\)?$/i.test(value);
export const looksLikeAnswer = (value: string): boolean => value.length < 6 && (isYes(value) || isNo(value));
export const looksLikeState = (value: string): boolean => STATES.has(value.toUpperCase());
export const looksLikeZip = (value: string): boolean => /^\d{4,5}(-\d{4})?$/.test(plainNumber(value));
export const looksLikeStreet = (value: string): boolean => STREET.test(value);

export function looksLikePhone(value: string): boolean {
  const [number = ''] = /^'?\+?[\d\s().\-–]+(?=$|[a-z/,;])/i.exec(repairedPhone(value).phone || value) ?? [];
  const digits = number.replace(/\D/g, '').length;
  return isScientific(value) || (digits >= 7 && digits <= 15 && !looksLikeDate(value));
}

export const looksLikeContact = (value: string): boolean =>
  value.length < 200 && (looksLikePhone(value) || looksLikeEmail(value));

/** Words, as a name is, and not a figure, a date, a contact, a link or a yes. */
export const looksLikeWords = (value: string): boolean =>
  ![looksLikeNumber, looksLikeDate, looksLikeContact, looksLikeAnswer].some((fits) => fits(value)) &&
  !/^(https?:|www\.)/i.test(value);

const TEAM_WORDS =
  /bbq|b que?\b|barbe|smok|\b(q|que|cue|hogs?|hawgs?|pigs?|pork\w*|swine|ribs?|butts?|pits?|grill\w*|fire|meat\w*|sauce\w*|rub|embers?|coals?|bones?|bark|brisket|burn\w*|cook(ers|in|ing)|crew|team|boys|brothers|bros|guys|the|and|n)\b/;

const GIVEN_NAMES = new Set(
  `aaron adam al alan alex amanda amy andrew andy angela ann anna anne anthony barbara ben beth betty bill billy bo bob bobby
   brad brandon brenda brian bruce carl carlos carol chad charles charlie chris chuck cindy craig dale dan daniel danny darren
   dave david debbie dennis don donna doug ed emily eric frank fred gary george greg heather jack jacob james jane jason jay
   jeff jen jennifer jeremy jerry jessica jim jimmy jo joe john jon jose josh juan julie justin karen kathy keith kelly ken
   kevin kim kyle larry laura linda lisa luis maria mark mary matt melissa michael michelle mike nancy nick pat patrick paul
   pete phil randy ray richard rick rob robert roger ron ryan sam sara sarah scott sean stephen steve sue susan ted terry
   thomas tim todd tom tony travis troy tyler wayne will william`.split(/\s+/),
);

const soundsLikeTeam = (value: string): boolean => TEAM_WORDS.test(wordsOf(value));
const soundsLikePerson = (value: string): boolean =>
  GIVEN_NAMES.has(wordsOf(value).split(' ')[0] ?? '') && !soundsLikeTeam(value);

/** Could be a person's name, known or not. */
export const isShapedLikePerson = (value: string): boolean =>
  /^[^\s\d]+( [^\s\d]+){0,3}$/.test(value) && !soundsLikeTeam(value) && !/^(inc|llc|ltd|co)\b/i.test(value);

/** Above nought for teams' names, and below it for people's. */
export const teamLikeness = (values: Values): number =>
  shareOf(values, soundsLikeTeam) - shareOf(values, soundsLikePerson);
