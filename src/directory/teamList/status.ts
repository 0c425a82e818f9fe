import { isNo, isYes, quoted, wordsOf } from './words';

const WITHDRAWALS: readonly (readonly [string, RegExp])[] = [
  ['Cancelled', /\b(cancell?(ed|ation)?|void(ed)?|deleted)\b/],
  ['Withdrawn', /\b(withdr[ae]wn?|withdrawal|wd|w d|dropped|(backed|pulled) out|scratch(ed)?)\b|^(out|inactive)$/],
  ['Refunded', /\b(refund(ed)?|charge ?back)\b/],
  ['Failed', /\b(failed|declined|denied|rejected|abandoned|expired)\b/],
  ['Not attending', /\b(not|cant|cannot|wont|unable to|no longer) (be )?(attend|com|compet|participat|go|make it)\w*/],
  ['On the waiting list', /\bwait(ing)? ?list(ed)?\b|^waiting$/],
];

const DENIED = /\b(not|no|non|never) $/;
const QUALIFIED = /\b(partial|partially|partly|part|was|off|from|if|may|might)( the)? $/;

// Safe to act on in a column that is not known to be a status, where it is all that the cell says but for a date.
const PLAIN =
  'cancell?ed|withdrawn|withdrew|refunded|dropped out|backed out|not attending|not coming|wait(?:ing)?[ -]?list(?:ed)?';
const ONLY_A_WITHDRAWAL = new RegExp(`^\\W*(${PLAIN})( on)?[\\W\\d]*$`, 'i');
const AFTER_A_NAME = new RegExp(`^(.*?\\S)(?: ?[([*]+| [-–—]+ )(${PLAIN})[\\W\\d]*$`, 'i');

const IN_GOOD_STANDING = /^((un|not )?paid|confirmed|complete(d)?|pending|registered|approved|attending|active)$/i;

export const isWithdrawal = (cell: string): boolean => ONLY_A_WITHDRAWAL.test(cell);
export const isStatus = (cell: string): boolean => IN_GOOD_STANDING.test(cell) || isWithdrawal(cell);

/** "Blue Bark (cancelled)" as its name and its status. */
export function splitStatus(cell: string): { name: string; status: string } {
  const [, name = cell, status = ''] = (cell.length < 200 && AFTER_A_NAME.exec(cell)) || [];
  return { name, status };
}

export interface Verdict {
  readonly skipped?: string;
  readonly flag?: string;
}

/** Whether a status takes a team out. Under a heading such as "Cancelled?" or "Attending?", a yes or a no can. */
export function verdictOn(status: string, heading = ''): Verdict {
  if (isYes(status)) return heading ? verdictOn(heading) : {};
  if (/^(no?|false)\b(?! longer)/i.test(status) && isNo(status)) {
    return /attending|competing|coming|participating|rsvp/i.test(heading) ? { skipped: 'Not attending' } : {};
  }
  const words = wordsOf(status);
  const flag = `Its status is ${quoted(status)}. Check that it is taking part.`;
  let verdict: Verdict = /\bwaiting\b/.test(words) ? { flag } : {};
  for (const [skipped, pattern] of WITHDRAWALS) {
    const at = words.search(pattern);
    if (at < 0 || DENIED.test(words.slice(0, at))) continue;
    if (!QUALIFIED.test(words.slice(0, at))) return { skipped };
    verdict = { flag };
  }
  return verdict;
}
