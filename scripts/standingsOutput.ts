import { conflictsInOrder, describePlace, placeOf } from '../src/contest/conflicts/wording';
import { describeBox } from '../src/contest/entries';
import { categoryOf, findById, rulesOf, takesVotes, teamOf } from '../src/contest/lookup';
import { moneyIn } from '../src/contest/prizes/wording';
import { describeGap, type Gap } from '../src/contest/progress';
import type { Category, Contest } from '../src/contest/types';
import { payoutsOf } from '../src/scoring/payouts';
import { awardName } from '../src/scoring/payoutWording';
import { formatTotal, nameInResults, plainTotal, rankingTitle, unplacedReason } from '../src/scoring/placingWording';
import type { Placing } from '../src/scoring/ranking';
import { everyRankingOf, type Ranking, standingsOf } from '../src/scoring/standings';
import { tieFigures, tieMethod } from '../src/scoring/tieWording';
import { withoutDirectionControls } from '../src/text/direction';

export function standingsAsData(contest: Contest) {
  const { gaps, divisions, categories, overall } = standingsOf(contest);
  const placingData = (category: Category | null, { teamId, divisionId, total, place, tie }: Placing) => {
    const { turnInNumber, name } = teamOf(contest, teamId);
    return {
      turnInNumber,
      team: name,
      division: divisionId === null ? null : findById(divisions, divisionId)?.name,
      total: plainTotal(category, total),
      place,
      tieBrokenBy: tie?.step ?? null,
    };
  };
  return {
    gaps: gaps.map(({ categoryId, teamId, cards }) => ({
      category: categoryOf(contest, categoryId).name,
      turnInNumber: teamOf(contest, teamId).turnInNumber,
      cards,
    })),
    conflicts: conflictsInOrder(contest).map((conflict) => placeOf(contest, conflict)),
    payouts: (payoutsOf(contest)?.teams ?? []).map(({ team, cents }) => ({
      turnInNumber: team.turnInNumber,
      team: team.name,
      cents,
    })),
    categories: categories.map(({ category, placings }) => ({
      name: category.name,
      placings: placings.map((placing) => placingData(category, placing)),
    })),
    overall: overall.map((placing) => placingData(null, placing)),
  };
}

const teamLabel = (contest: Contest, teamId: string) =>
  `#${teamOf(contest, teamId).turnInNumber} ${nameInResults(contest, teamId)}`;

function placingLine(contest: Contest, ranking: Ranking, placing: Placing): string {
  const { teamId, total, place, shared, tie } = placing;
  const notes = [
    place === null && unplacedReason(placing),
    shared && 'Shared place',
    tie && `${tieMethod(rulesOf(contest, ranking), tie)}, ${tieFigures(tie)}`,
  ].filter(Boolean);
  const figures = `${String(place ?? '-').padStart(4)} ${formatTotal(ranking.category, total).padStart(11)}`;
  return `${figures}  ${teamLabel(contest, teamId)}${notes.length > 0 ? `  (${notes.join('. ')})` : ''}`;
}

function gapLine(contest: Contest, gap: Gap): string {
  const category = categoryOf(contest, gap.categoryId);
  const where = takesVotes(category)
    ? `${category.name}, ${teamLabel(contest, gap.teamId)}`
    : describeBox(contest, gap);
  return `  ${where}: ${describeGap(contest, gap)}`;
}

function bodyLines(contest: Contest): string[] {
  const standings = standingsOf(contest);
  const gaps = standings.gaps.map((gap) => gapLine(contest, gap));
  const conflicts = conflictsInOrder(contest).map((conflict) => `  ${describePlace(placeOf(contest, conflict))}`);
  if (gaps.length + conflicts.length > 0) {
    return [
      ...(gaps.length > 0 ? ['', 'No results yet. Scores are missing:', ...gaps] : []),
      ...(conflicts.length > 0
        ? ['', 'No results yet. Import the file in the app, and settle these conflicts:', ...conflicts]
        : []),
    ];
  }
  if (standings.categories.length === 0) return ['', 'No results yet. The contest needs teams and categories.'];
  return everyRankingOf(standings).flatMap((ranking) => [
    '',
    rankingTitle(ranking),
    ...[...ranking.placings, ...ranking.notEntered].map((placing) => placingLine(contest, ranking, placing)),
  ]);
}

function payoutLines(contest: Contest): string[] {
  const payouts = payoutsOf(contest);
  if (!payouts?.purse) return [];
  const money = moneyIn(contest, 'en-US', true);
  const line = (cents: number, text: string) => `${money(cents).padStart(16)}  ${text}`;
  return [
    '',
    'Payouts',
    ...payouts.teams.map(({ team, awards, cents }) => {
      const parts = awards.map((award) => `${awardName(award)} ${money(award.cents)}`);
      return line(cents, `${teamLabel(contest, team.id)}  (${parts.join('; ')})`);
    }),
    line(payouts.paid, 'Paid out'),
    ...payouts.unpaid.map(({ title, reason, cents }) => line(cents, `Not paid: ${title}. ${reason}.`)),
    line(payouts.purse, 'Purse'),
  ];
}

export function standingsAsText(contest: Contest): string {
  const title = `${contest.name}, ${contest.date}${contest.finalized ? '' : ' (Provisional)'}`;
  // A control character in a name could forge a line, turn it round, or be obeyed by the terminal.
  return [title, ...bodyLines(contest), ...payoutLines(contest)]
    .map((line) => withoutDirectionControls(line).replace(/\p{Cc}/gu, ' '))
    .join('\n');
}
