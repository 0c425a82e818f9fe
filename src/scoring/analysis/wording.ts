import { groupedBy } from '../../base/lists';
import { absenceOf, penaltyOn } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import { exact, formatPoints, formatValue } from '../../contest/points';
import { lowestFor } from '../../contest/rules/scale';
import type { Criterion, Entry, RuleSet } from '../../contest/types';
import { formatCount, listOf, ordinal } from '../../text/wording';
import { fieldName, formatTotal } from '../placingWording';
import type { Position } from './field';
import type { CategoryResult } from './team';

/** "3rd of 60", or "Shared 3rd of 60". Null for a team without a place. */
export const describePlace = ({ placing: { place, shared }, fieldSize }: Position): string | null =>
  place === null ? null : `${shared ? 'Shared ' : ''}${ordinal(place)} of ${formatCount(fieldSize)}`;

/** "4.5712 behind 1st" and "0.5600 behind 2nd". */
export const describeGaps = ({ ranking, gaps }: Position): string[] =>
  gaps.map(({ place, points }) =>
    points === 0
      ? `Level on points with ${ordinal(place)}`
      : `${formatTotal(ranking.category, Math.abs(points))} ${points > 0 ? 'ahead of' : 'behind'} ${ordinal(place)}`,
  );

/** "2nd of 6 at table 3, which averaged 1.25 above the field". Null for a box that no table judged. */
export function describeTable({ table, position: { ranking } }: CategoryResult): string | null {
  if (!table) return null;
  const { number, place, size, lean } = table;
  const field = fieldName(ranking);
  const rank = `${ordinal(place)} of ${formatCount(size)}${ranking.division ? ' from your division' : ''} at table ${number}`;
  if (lean === null) return `${rank}, which judged the whole ${field}`;
  const points = formatPoints(Math.abs(lean), 2);
  if (Number(points) === 0) return `${rank}, which scored level with the ${field}`;
  return `${rank}, which averaged ${points} ${lean > 0 ? 'above' : 'below'} the ${field}`;
}

/** "Penalty: every card counts as 1 on taste". Beside another ruling, it says which of the two stands. */
export function describePenalty(entry: Entry, rules: RuleSet): string | null {
  const ruling = penaltyOn(entry);
  if (!ruling) return null;
  const named = (criteria: readonly Criterion[]) =>
    criteria.length === rules.criteria.length
      ? 'every criterion'
      : listOf(criteria.map(({ label }) => label)).toLowerCase();
  const penalised = rules.criteria.filter(({ key }) => ruling.criteria.includes(key));
  const absence = absenceOf(entry);
  if (absence) return `Penalty on ${named(penalised)}, overridden by ${ABSENCE_LABELS[absence.kind]}`;
  const byLowest = groupedBy(penalised, (criterion) => lowestFor(rules, criterion.key));
  const values = [...byLowest].map(([lowest, criteria]) => `${formatValue(lowest)} on ${named(criteria)}`);
  return `Penalty: every card counts as ${values.join(', and as ')}`;
}

/** What the box's rulings cost, against what its judges wrote. Null without a ruling, or a full set of cards. */
export function describeRulingCost({ entry, score, written }: CategoryResult): string | null {
  if (entry.rulings.length === 0 || !written) return null;
  const cards = `The judges’ cards came to ${formatPoints(written.total)}`;
  return score
    ? `${cards}, so the penalty cost ${formatPoints(exact(written.total - score.total))}`
    : `${cards}, and do not count`;
}

/** "Disqualified: Foil in the box". Only the organizer and that team may see these. */
export const describeReasons = ({ rulings }: Entry): string[] =>
  rulings.flatMap(({ kind, reason }) =>
    reason ? `${kind === 'penalty' ? 'Reason for the penalty' : ABSENCE_LABELS[kind]}: ${reason}` : [],
  );
