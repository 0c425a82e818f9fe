import { isAbsent, penaltyOn } from '../../contest/entries';
import { formatPoints } from '../../contest/points';
import { lowestValue } from '../../contest/rules/rules';
import type { Entry, RuleSet } from '../../contest/types';
import { formatCount, listOf, ordinal } from '../../text/wording';
import type { Position, TablePosition } from './field';
import type { CategoryResult } from './team';

/** "3rd of 60", or "Shared 3rd of 60". Null for a team without a place. */
export const describePlace = ({ placing: { place, shared }, fieldSize }: Position): string | null =>
  place === null ? null : `${shared ? 'Shared ' : ''}${ordinal(place)} of ${formatCount(fieldSize)}`;

/** "4.5712 behind 1st" and "0.5600 behind 2nd". */
export const describeGaps = ({ gaps }: Position): string[] =>
  gaps.map(({ place, points }) =>
    points === 0
      ? `Level on points with ${ordinal(place)}`
      : `${formatPoints(Math.abs(points))} ${points > 0 ? 'ahead of' : 'behind'} ${ordinal(place)}`,
  );

/** "2nd of 6 at table 3, which averaged 1.25 above the field". */
export function describeTable({ number, place, size, lean }: TablePosition): string {
  const rank = `${ordinal(place)} of ${formatCount(size)} at table ${number}`;
  if (lean === null) return `${rank}, which judged the whole field`;
  const points = formatPoints(Math.abs(lean), 2);
  if (Number(points) === 0) return `${rank}, which scored level with the field`;
  return `${rank}, which averaged ${points} ${lean > 0 ? 'above' : 'below'} the field`;
}

/** "Penalty: every card counts as 1 on taste". Beside a No turn-in, it says which of the two stands. */
export function describePenalty(entry: Entry, rules: RuleSet): string | null {
  const ruling = penaltyOn(entry);
  if (!ruling) return null;
  const labels = rules.criteria.filter(({ key }) => ruling.criteria.includes(key)).map(({ label }) => label);
  const which = labels.length === rules.criteria.length ? 'every criterion' : listOf(labels).toLowerCase();
  if (isAbsent(entry)) return `Penalty on ${which}, overridden by No turn-in`;
  return `Penalty: every card counts as ${lowestValue(rules)} on ${which}`;
}

/** What the box's rulings cost, against what its judges wrote. Null without a ruling, or a full set of cards. */
export function describeRulingCost({ entry, score, written }: CategoryResult): string | null {
  if (entry.rulings.length === 0 || !written) return null;
  const cards = `The judges’ cards came to ${formatPoints(written.total)}`;
  return score
    ? `${cards}, so the penalty cost ${formatPoints(written.total - score.total)}`
    : `${cards}, and do not count`;
}
