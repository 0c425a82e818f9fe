import { penaltyOn } from '../../contest/entries';
import { formatPoints } from '../../contest/points';
import { lowestValue } from '../../contest/rules';
import type { Entry, RuleSet } from '../../contest/types';
import { formatCount, listOf, ordinal } from '../../contest/wording';
import type { Position, TablePosition } from './field';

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

/** "Penalty: every card counts as 1 on taste". */
export function describePenalty(entry: Entry, rules: RuleSet): string | null {
  const ruling = penaltyOn(entry);
  if (!ruling) return null;
  const labels = rules.criteria.filter(({ key }) => ruling.criteria.includes(key)).map(({ label }) => label);
  const which = labels.length === rules.criteria.length ? 'every criterion' : listOf(labels).toLowerCase();
  return `Penalty: every card counts as ${lowestValue(rules)} on ${which}`;
}
