import type { Field } from './columns';
import { wordsOf } from './words';

/** The ways to head the team's name, the surest first. Beside a surer one, a bare "Name" is the captain's. */
export const NAME_HEADINGS = ['teamName', 'team', 'company', 'bareName'] as const;

/** `other` is known not to be wanted, whatever it holds: an order number, or an emergency contact's phone. */
export type Meaning = Exclude<Field, 'name'> | (typeof NAME_HEADINGS)[number] | 'other';

export interface Reading {
  readonly meaning: Meaning;
  /** Only a word or two of a longer heading says so, and the column's contents must bear it out. */
  readonly loose?: boolean;
}

const LONGEST_HEADING = 400;
const ASIDE = /\(.*?\)|\[.*?\]|\n[^]*/g;
const LAST_PART = /^(.+)(?: [-–>] |: |\(|\[)(.+)$/;
const FILLER =
  /\b(what|whats|is|please|enter|your|the|of|bbq|barbe[cq]ue|primary|main|best|preferred|official|required|optional|info|information|details|billing|mailing|shipping|home|work|attendee|buyer|purchaser|customer|recipient|registrant|participant|payer|20\d\d)\b/g;
const TEAM = /\b((cook|cooking|competition) ?)?(teams?|competitors?|contestants?|entrants?)\b/g;
const PERSON =
  /\b(captains?|capt|((head|chief|lead) ?)?(cook|chef)s?|pit ?(masters?|boss)|(point )?contacts?( person)?|leaders?|owners?)\b/g;
const SOMEONE_ELSE =
  /\b(emergency|alternate|alt|secondary|second|2nd|backup|assistant|asst|co (captain|cook)|members?|teammates?|guests?|spouse|helpers?|sponsors?|referr\w+|judges?|volunteers?|previous|former|organizer|venue|fax|ip|web|website|insurance|membership|cardholder|(event|contest) (name|address|city|state|location))\b/;
// A status or a yes under one of these is not about this contest.
const OTHER_OCCASION = /\b(last years?|meeting|dinner|banquet|breakfast|party|awards)\b/;
const BOOKKEEPING =
  /\b(id|order|invoice|transaction|receipt|confirmation|reference|barcode|timestamp|date|time|amount|total|price|fee|qty|quantity|size|signature|license|permit)\b/;

// Matched against what is left of a heading without its filler, its owner and its spaces.
const SUBJECTS: readonly (readonly [Meaning, RegExp])[] = [
  ['id', /^directoryid$/],
  ['other', /^(name)?(prefix|title|salutation|middle|mi|suffix)(name|initial)?$|^(phone(number)?)?ext(ension)?$/],
  ['firstName', /^(name)?(first|given|fore|f)(name)?$/],
  ['lastName', /^(name)?(last|family|sur|l)(name)?$/],
  ['captainName', /^(name)?first(name)?(and)?last(name)?$/],
  ['company', /^(company|business|organi[sz]ation|group|crew)(name)?$/],
  [
    'address',
    /^(street|(street|postal|mail|full)?addr(ess)?)(line)?\d?$|^cityst(ate)?(and)?zip(code)?$|^(apt|suite)+$/,
  ],
  ['city', /^(address)?(city|town|hometown|citytown|city(and)?state)$/],
  ['state', /^(address)?(st|(state|prov|province|region)+)$/],
  ['zip', /^(address)?(zip|postal|post)+(code|4)?$/],
  ['country', /^(address)?country(region)?$/],
  ['areaCode', /^(phone(number)?)?(area(code)?|countrycode)$/],
  ['phone', /^(day(time)?|evening)?(cell|mobile|tel|ph|(cell|mobile|tele)?phone)(number|num|no|#)?\d?$/],
  ['email', /^(e?mail|emailaddr(ess)?)\d?$/],
  ['notes', /^(notes?|comments?|remarks?)$/],
  [
    'status',
    /^(payment|order|registration|entry|ticket|approval|application|flow|fulfill?ment|financial|rsvp)?status(payment|order|registration|entry)?$/,
  ],
  [
    'status',
    /^(date|amount)?(cancel|cancell?(ed|ation(?=date))|withdrawn|withdrew|refunded)(at|on|date|amount)?$|^(wait(ing)?list(ed)?|rsvp)$/,
  ],
  ['status', /^(willyoube|areyou)?(attending|competing|coming|participating)(thisyear|in)?$/],
  ['status', /^(can|will)you(attend|come|compete)(thisyear)?$/],
  ['turnInNumber', /^(turnin|box|blind)(number|num|no|#)?$/],
  ['division', /^(division|div|class)$/],
  ['site', /^(assigned|cooking)?(site|space|booth|spot|lot|stall|pitch)(number|num|no|#|assignment|assigned)?$/],
  ['categories', /^(side|ancillary|optional|extra|additional)?categor(y|ies)(entered)?$|^(ancillar(y|ies)|addons)$/],
];

const NAMES_THE_TEAM =
  /\bteams? name\b|\bname (of|for) (\w+ ){0,4}team\b|\bteam (be )?called\b|\bcall your team\b|^team (or )?(business|company|group) name|^(what|which) name (\w+ ){0,3}team\b/;

// Matched against all the words of a question, in this order.
const MENTIONS: readonly (readonly [Meaning, RegExp])[] = [
  ['email', /\be ?mail\b/],
  ['phone', /\b((tele|cell)?phone|cell|mobile|(best|contact|good|what|your) (number|no|#)|text|reach you)(?!\w)/],
  ['teamName', NAMES_THE_TEAM],
  ['team', /^(which|what) (\w+ )?team\b/],
  ['captainName', /\bfirst (name )?(and )?last\b/],
  ['firstName', /\bfirst name\b/],
  ['lastName', /\b(last name|surname)\b/],
  [
    'captainName',
    new RegExp(`^(?=.*\\b(name|who|whos)\\b).*${PERSON.source}|\\byour (full )?name\\b|\\bin charge\\b|^head cook\\b`),
  ],
  ['address', /\baddress\b|\bwhere (\w+ ){1,3}(mail|send)\b/],
  ['zip', /\b(zip|postal code)\b/],
  ['city', /\b(what|which) (city|town)\b|\bhometown\b/],
  ['state', /\b(what|which) state\b/],
  ['division', /\b(which|what|select|choose|your|competition|entry) (\w+ )?(division|class)\b|^division\b/],
  ['categories', /\b(side|ancillary|optional|extra|additional) (categor|contests|events)/],
  ['notes', /\banything else\b|\b(comments|notes)\b|\bspecial (requests?|needs|instructions)\b/],
];

const wordsIn = (heading: string) =>
  wordsOf(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/\b(team|captain)(?=name)/, '$1 ');

/** What a heading means where every word of it is accounted for. */
function plainMeaning(heading: string): Meaning | undefined {
  const words = wordsIn(heading).replace(FILLER, ' ');
  const withoutTeam = words.replace(TEAM, ' ');
  const withoutOwner = withoutTeam.replace(PERSON, ' ');
  const subject = withoutOwner.replace(/ /g, '');
  if (/^ *contact (number|no|#) *$/.test(words)) return 'phone';
  if (!/^((full)?names?)*$/.test(subject)) return SUBJECTS.find(([, pattern]) => pattern.test(subject))?.[0];
  if (withoutOwner !== withoutTeam) return /^ *\w+( \w+)?s team name *$/.test(words) ? 'teamName' : 'captainName';
  if (withoutTeam !== words) return subject ? 'teamName' : 'team';
  if (subject.includes('fullname')) return 'captainName';
  return subject ? 'bareName' : undefined;
}

/** A short bracket names a part or an owner, as in "Phone (emergency)". A long one only remarks. */
const withoutRemarks = (heading: string) =>
  heading.replace(ASIDE, (aside) => (aside.split(' ').length > 2 ? ' ' : aside));

function isSomeoneElses(words: string): boolean {
  const at = words.search(SOMEONE_ELSE);
  return at >= 0 && !NAMES_THE_TEAM.test(words.slice(0, at));
}

/** What a heading says that its column holds. Undefined where it says nothing that is known. */
export function readHeading(heading: string): Reading | undefined {
  if (!heading || heading.length > LONGEST_HEADING || /\w@\w/.test(heading.replace(ASIDE, ''))) return undefined;
  const words = wordsIn(withoutRemarks(heading));
  if (isSomeoneElses(words)) return { meaning: 'other' };
  const part = plainMeaning(LAST_PART.exec(heading)?.[2] ?? '');
  const meaning =
    plainMeaning(heading) ?? (part === 'bareName' ? undefined : part) ?? plainMeaning(heading.replace(ASIDE, ' '));
  if (meaning) return { meaning: meaning === 'status' && OTHER_OCCASION.test(wordsIn(heading)) ? 'other' : meaning };
  const mentioned = MENTIONS.find(([, pattern]) => pattern.test(words))?.[0];
  if (mentioned) return { meaning: mentioned, loose: true };
  return BOOKKEEPING.test(words) || /\bstatus\b/.test(words) ? { meaning: 'other' } : part && { meaning: part };
}

// Whose detail or which address a column holds, the most wanted first. What says nothing comes after the captain's own.
const QUALIFIERS = [
  new RegExp(`(?!contact)${PERSON.source}`),
  /\b(cell|mobile|mailing)\b/,
  undefined,
  /\bhome\b/,
  /\b(shipping|recipient)\b/,
  /\b(work|business)\b/,
  /\b(billing|buyer|purchaser|payer|customer)\b/,
  /\b(last years?|old|prior|previous|former)\b/,
];

export const UNQUALIFIED = QUALIFIERS.indexOf(undefined);

/** Among columns of one kind the lowest is read first, and the parts of one name or address share theirs. */
export function preferenceOf(heading: string): number {
  const words = wordsIn(withoutRemarks(heading.slice(0, LONGEST_HEADING)));
  const at = QUALIFIERS.findLastIndex((pattern) => pattern?.test(words));
  return at < 0 ? UNQUALIFIED : at;
}
