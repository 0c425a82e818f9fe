import { isNo, isYes, quoted, wordsOf } from './words';

const WITHDRAWALS: readonly (readonly [string, RegExp])[] = [
  ['Cancelled', /\b(cancell?(ed|ation)?|cxl|void(ed)?|deleted)\b/],
  [
    'Withdrawn',
    /\b(withdr[ae]wn?|withdrawal|wd|w d|dropped(?! off)|(backed|pulled) out|scratch(ed)?)\b|^(out|inactive)$/,
  ],
  ['Refunded', /\b(refund(ed)?|charge ?back)\b/],
  ['Failed', /\b(failed|declined|denied|rejected|abandoned|expired)\b/],
  [
    'Not attending',
    /\b(not|cant|cannot|wont|unable to|no longer) (be )?(attend|com|compet|participat|go|make it)\w*|^no ?show$/,
  ],
  ['On the waiting list', /\bwait(ing)? ?list(ed)?\b|^(waiting|stand ?by)$/],
];

const DENIED = /\b(not|no|non|never) $/;
const QUALIFIED = /\b(partial|partially|partly|part|was|off|from|if|may|might|deposit|permit|insurance)( the)? $/;
// What follows takes it back: "Card declined, paid by check".
const MADE_GOOD = /\b(?<!(not|never|was|had) )(paid|confirmed|reinstated|back in)\b/;
const UNSETTLED = /\b(waiting|maybe|tentative|unsure|duplicate|transferred|incomplete)\b/;

// Safe to act on in a column that is not known to be a status, where it is all that the cell says but for a date.
const PLAIN =
  'cancell?ed|withdrawn|withdrew|refunded|dropped out|backed out|not attending|not coming|wait(?:ing)?[ -]?list(?:ed)?';
const ONLY_A_WITHDRAWAL = new RegExp(`^\\W*(${PLAIN})( on)?[\\W\\d]*$`, 'i');
const AFTER_A_NAME = new RegExp(`^(.*?\\S)(?: ?[([*]+| [-–—]+ )(${PLAIN})[\\W\\d]*$`, 'i');
const BEFORE_A_NAME = new RegExp(`^[([*]*(${PLAIN})(?:[)\\]*:]+| [-–—]+) (\\S.*)$`, 'i');
const SHOUTED_AFTER_A_NAME = /^(.*[a-z].*) (CANCELL?ED|WITHDRAWN|REFUNDED)$/;

const IN_GOOD_STANDING = /^((un|not )?paid|confirmed|complete(d)?|pending|registered|approved|attending|active)$/i;

export const isWithdrawal = (cell: string): boolean => ONLY_A_WITHDRAWAL.test(cell);
export const isStatus = (cell: string): boolean => IN_GOOD_STANDING.test(cell) || isWithdrawal(cell);

/** "Blue Bark (cancelled)" as its name and its status. */
export function splitStatus(cell: string): { name: string; status: string } {
  const text = cell.length < 200 ? cell : '';
  const [, leading = '', rest = cell] = BEFORE_A_NAME.exec(text) ?? [];
  const [, name = rest, status = leading] = AFTER_A_NAME.exec(text) ?? SHOUTED_AFTER_A_NAME.exec(text) ?? [];
  return { name, status };
}

/** Whether a row's reason for being skipped is that the team pulled out. A payment that failed is tried again. */
export const meansLeaving = (reason: string): boolean => /^(Cancelled|Withdrawn|Refunded|Not attending)$/.test(reason);

export interface Verdict {
  readonly skipped?: string;
  readonly flag?: string;
}

/** Whether a status takes a team out. Under a heading such as "Cancelled?" or "Attending?", a yes, a no or a date can. */
export function verdictOn(status: string, heading = ''): Verdict {
  if (isYes(status)) return heading ? verdictOn(heading) : {};
  const headsLeavers = heading !== '' && verdictOn(heading).skipped !== undefined;
  if (headsLeavers && /^\d+[-/]\d|^[a-z]{3,9} \d\d?, \d{4}/i.test(status)) return verdictOn(heading);
  if (/^(no?|false)\b(?! longer|[ -]show)/i.test(status) && isNo(status)) {
    return /attend|compet|coming|\bcome\b|participat|rsvp/i.test(heading) ? { skipped: 'Not attending' } : {};
  }
  const words = wordsOf(status);
  const flag = `Its status is ${quoted(status)}. Check that it is taking part.`;
  // An amount under "Refunded" may be all of the fee or a part.
  if (headsLeavers && /^\W*\d[\d.,]*\)?$/.test(status) && /[1-9]/.test(status)) {
    return { flag: `It has ${quoted(status)} under ${quoted(heading)}. Check that it is taking part.` };
  }
  let verdict: Verdict = UNSETTLED.test(words) ? { flag } : {};
  for (const [skipped, pattern] of WITHDRAWALS) {
    const at = words.search(pattern);
    if (at < 0 || DENIED.test(words.slice(0, at))) continue;
    if (!QUALIFIED.test(words.slice(0, at)) && !MADE_GOOD.test(words.slice(at))) return { skipped };
    verdict = { flag };
  }
  return verdict;
}
