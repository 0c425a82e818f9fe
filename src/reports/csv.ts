import { remember } from '../base/remember';
import { absenceOf, entryOf } from '../contest/entries';
import { ABSENCE_LABELS } from '../contest/history/wording';
import { divisionOf, judgedCategories, judgeOf, rulesOf, teamOf } from '../contest/lookup';
import { formatPoints } from '../contest/points';
import { currencyOf, prizesOf } from '../contest/prizes/prizes';
import type { Category, Contest, ContestTeam, RuleSet, Verification } from '../contest/types';
import { writeCsv } from '../directory/csv';
import { describePenalty } from '../scoring/analysis/wording';
import { scoredCards, scoreEntry } from '../scoring/entryScore';
import { payoutsOf } from '../scoring/payouts';
import { inSigningOrder } from '../scoring/payoutWording';
import { ALL_DIVISIONS, nameInResults, plainTotal, unplacedReason } from '../scoring/placingWording';
import { rankingsOf, standingsOf } from '../scoring/standings';
import { withoutDirectionControls } from '../text/direction';
import { plainMoney } from '../text/money';
import { tieNote } from './tieNote';

// Before the cells are guarded, so that no formula can hide behind a direction control.
const csvOf = (rows: readonly (readonly (string | number)[])[]): string =>
  writeCsv(rows.map((row) => row.map((cell) => (typeof cell === 'string' ? withoutDirectionControls(cell) : cell))));

/** The cell of the Division column, which a contest without divisions does not have. */
const inDivisionColumn = (contest: Contest, cell = ''): string[] => (contest.divisions?.length ? [cell] : []);

/** Teams may be sent this, so under double-blind numbers it gives the numbers that they know. */
export function standingsCsv(contest: Contest): string {
  const rows = rankingsOf(standingsOf(contest)).flatMap((ranking) =>
    ranking.placings.map((placing) => {
      const { teamId, place, total } = placing;
      const { teamNumber = '', turnInNumber } = teamOf(contest, teamId);
      return [
        ranking.name,
        ...inDivisionColumn(contest, ranking.division?.name ?? ALL_DIVISIONS),
        place ?? '',
        nameInResults(contest, teamId),
        contest.doubleBlind ? teamNumber : turnInNumber,
        plainTotal(ranking.category, total),
        place === null ? unplacedReason(placing) : tieNote(rulesOf(contest, ranking), placing, { withFigures: false }),
      ];
    }),
  );
  const number = contest.doubleBlind ? 'Team number' : 'Turn-in number';
  return csvOf([
    ['Category', ...inDivisionColumn(contest, 'Division'), 'Place', 'Team', number, 'Total', 'Note'],
    ...rows,
  ]);
}

/** A row for each team that is owed money and no row of sums, so that any column can be added up. */
export function payoutsCsv(contest: Contest): string {
  const currency = currencyOf(contest);
  const paying = [{ id: null, name: 'Overall' }, ...contest.categories].filter(({ id }) =>
    prizesOf(contest).some(({ categoryId }) => categoryId === id),
  );
  const rows = inSigningOrder(payoutsOf(contest)?.teams ?? []).map(({ team, name, awards, cents }) => [
    ...[name, team.captainName, ...inDivisionColumn(contest, divisionOf(contest, team)?.name)],
    ...paying.flatMap(({ id }) => {
      const award = awards.find(({ ranking }) => ranking.categoryId === id);
      return award ? [award.placing.place ?? '', plainMoney(award.cents, currency)] : ['', ''];
    }),
    ...[plainMoney(cents, currency), currency],
  ]);
  const awardColumns = paying.flatMap(({ name }) => [`${name} place`, `${name} prize`]);
  return csvOf([
    ['Team', 'Captain', ...inDivisionColumn(contest, 'Division'), ...awardColumns, 'Total', 'Currency'],
    ...rows,
  ]);
}

const VERIFIED: Record<Verification, string> = { no: 'No', ok: 'Yes', corrected: 'Corrected' };

/** Each criterion's column is its label, with a count where one scorecard repeats a label. */
const columnsOf = remember(
  ({ criteria }: RuleSet) =>
    new Map(
      criteria.map(({ key, label }, index) => {
        const repeats = criteria.slice(0, index).filter((earlier) => earlier.label === label).length;
        return [repeats > 0 ? `${label} (${repeats + 1})` : label, key];
      }),
    ),
);

/** One column for each criterion that any category is judged on. */
function criterionColumns(contest: Contest): string[] {
  const scorecards = judgedCategories(contest).map(({ id }) => rulesOf(contest, { categoryId: id }));
  return [...new Set(scorecards.flatMap((rules) => [...columnsOf(rules).keys()]))];
}

function cardRows(contest: Contest, category: Category, team: ContestTeam, columns: readonly string[]) {
  const rules = rulesOf(contest, { categoryId: category.id });
  const keys = columns.map((column) => columnsOf(rules).get(column));
  const entry = entryOf(contest, { categoryId: category.id, teamId: team.id });
  const counting = scoredCards(entry, rules);
  const dropped = scoreEntry(entry, rules)?.dropped?.card;
  const absence = absenceOf(entry);
  const rulings = [absence && ABSENCE_LABELS[absence.kind], describePenalty(entry, rules)].filter(Boolean);
  return entry.cards
    .map((card) => ({ card, judge: judgeOf(contest, card.judgeId) }))
    .sort((a, b) => a.judge.table - b.judge.table || a.judge.seat - b.judge.seat)
    .map(({ card, judge }) => {
      const scored = counting.find((each) => each.card === card);
      return [
        ...[category.name, team.turnInNumber, nameInResults(contest, team.id)],
        ...inDivisionColumn(contest, divisionOf(contest, team)?.name),
        ...[judge.table, judge.seat, judge.name],
        ...keys.map((key) => (key === undefined ? '' : (card.values[key] ?? ''))),
        scored ? formatPoints(scored.total) : '',
        !scored ? 'No' : card === dropped ? 'Dropped' : 'Yes',
        rulings.join('. '),
        card.averaged ? 'Averaged' : VERIFIED[card.verified],
        card.enteredAt,
      ];
    });
}

/** Every card as the judge wrote it, whether or not the contest is complete. It is the organizer's own record. */
export function cardsCsv(contest: Contest): string {
  const columns = criterionColumns(contest);
  const header = [
    ...['Category', 'Turn-in number', 'Team', ...inDivisionColumn(contest, 'Division'), 'Table', 'Seat', 'Judge'],
    ...columns,
    ...['Weighted total', 'Counted', 'Ruling', 'Verified', 'Entered at'],
  ];
  const rows = judgedCategories(contest).flatMap((category) =>
    contest.teams.flatMap((team) => cardRows(contest, category, team, columns)),
  );
  return csvOf([header, ...rows]);
}
