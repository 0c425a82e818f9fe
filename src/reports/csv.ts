import { entryOf, isAbsent } from '../contest/entries';
import { judgeOf, rulesOf, teamOf } from '../contest/lookup';
import { formatPoints } from '../contest/points';
import type { Category, Contest, ContestTeam, Criterion, Verification } from '../contest/types';
import { writeCsv } from '../directory/csv';
import { describePenalty } from '../scoring/analysis/wording';
import { scoredCards, scoreEntry } from '../scoring/entryScore';
import { nameInResults, unplacedReason } from '../scoring/placingWording';
import { rankingsOf, standingsOf } from '../scoring/standings';
import { withoutDirectionControls } from '../text/direction';
import { tieNote } from './tieNote';

// Before the cells are guarded, so that no formula can hide behind a direction control.
const csvOf = (rows: readonly (readonly (string | number)[])[]): string =>
  writeCsv(rows.map((row) => row.map((cell) => (typeof cell === 'string' ? withoutDirectionControls(cell) : cell))));

export function standingsCsv(contest: Contest): string {
  const rows = rankingsOf(standingsOf(contest)).flatMap(({ categoryId, name, placings }) =>
    placings.map((placing) => {
      const { teamId, place, total } = placing;
      const note = place === null ? unplacedReason(categoryId) : tieNote(rulesOf(contest, { categoryId }), placing);
      return [
        name,
        place ?? '',
        nameInResults(contest, teamId),
        teamOf(contest, teamId).turnInNumber,
        formatPoints(total),
        note,
      ];
    }),
  );
  return csvOf([['Category', 'Place', 'Team', 'Turn-in number', 'Total', 'Note'], ...rows]);
}

const VERIFIED: Record<Verification, string> = { no: 'No', ok: 'Yes', corrected: 'Corrected' };

const isSameColumn = (a: Criterion, b: Criterion) => a.key === b.key && a.label === b.label;

/** One column for each criterion that any category is judged on. */
function criterionColumns(contest: Contest): readonly Criterion[] {
  const all = contest.categories.flatMap(({ id }) => rulesOf(contest, { categoryId: id }).criteria);
  const columns = all.filter((criterion, index) => all.findIndex((each) => isSameColumn(each, criterion)) === index);
  return columns.length > 0 ? columns : contest.rules.criteria;
}

function cardRows(contest: Contest, category: Category, team: ContestTeam, columns: readonly Criterion[]) {
  const rules = rulesOf(contest, { categoryId: category.id });
  const keys = columns.map((column) => rules.criteria.find((criterion) => isSameColumn(criterion, column))?.key);
  const entry = entryOf(contest, { categoryId: category.id, teamId: team.id });
  const counting = scoredCards(entry, rules);
  const dropped = scoreEntry(entry, rules)?.dropped?.card;
  const rulings = [isAbsent(entry) && unplacedReason(category.id), describePenalty(entry, rules)].filter(Boolean);
  return entry.cards
    .map((card) => ({ card, judge: judgeOf(contest, card.judgeId) }))
    .sort((a, b) => a.judge.table - b.judge.table || a.judge.seat - b.judge.seat)
    .map(({ card, judge }) => {
      const scored = counting.find((each) => each.card === card);
      return [
        ...[category.name, team.turnInNumber, nameInResults(contest, team.id), judge.table, judge.seat, judge.name],
        ...keys.map((key) => (key === undefined ? '' : (card.values[key] ?? ''))),
        scored ? formatPoints(scored.total) : '',
        !scored ? 'No' : card === dropped ? 'Dropped' : 'Yes',
        rulings.join('. '),
        card.averaged ? 'Averaged' : VERIFIED[card.verified],
        card.enteredAt,
      ];
    });
}

/** Every card as the judge wrote it, whether or not the contest is complete. */
export function cardsCsv(contest: Contest): string {
  const columns = criterionColumns(contest);
  const header = [
    ...['Category', 'Turn-in number', 'Team', 'Table', 'Seat', 'Judge'],
    ...columns.map(({ label }) => label),
    ...['Weighted total', 'Counted', 'Ruling', 'Verified', 'Entered at'],
  ];
  const rows = contest.categories.flatMap((category) =>
    contest.teams.flatMap((team) => cardRows(contest, category, team, columns)),
  );
  return csvOf([header, ...rows]);
}
