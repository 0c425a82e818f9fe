import { describeBox } from '../src/contest/entries';
import { categoryOf, rulesOf, teamOf } from '../src/contest/lookup';
import { formatPoints } from '../src/contest/points';
import { describeGap } from '../src/contest/progress';
import type { Contest, RuleSet } from '../src/contest/types';
import { nameInResults } from '../src/scoring/placingWording';
import type { Placing } from '../src/scoring/ranking';
import { rankingsOf, standingsOf } from '../src/scoring/standings';
import { tieFigures, tieMethod } from '../src/scoring/tieWording';
import { withoutDirectionControls } from '../src/text/direction';

export function standingsAsData(contest: Contest) {
  const { gaps, categories, overall } = standingsOf(contest);
  const placingData = ({ teamId, total, place, tie }: Placing) => {
    const { turnInNumber, name } = teamOf(contest, teamId);
    return { turnInNumber, team: name, total: formatPoints(total), place, tieBrokenBy: tie?.step ?? null };
  };
  return {
    gaps: gaps.map(({ categoryId, teamId, cards }) => ({
      category: categoryOf(contest, categoryId).name,
      turnInNumber: teamOf(contest, teamId).turnInNumber,
      cards,
    })),
    categories: categories.map(({ category, placings }) => ({
      name: category.name,
      placings: placings.map(placingData),
    })),
    overall: overall.map(placingData),
  };
}

function placingLine(contest: Contest, rules: RuleSet, { teamId, total, place, shared, tie }: Placing): string {
  const team = `#${teamOf(contest, teamId).turnInNumber} ${nameInResults(contest, teamId)}`;
  const notes = [
    place === null && 'No place',
    shared && 'Shared place',
    tie && `${tieMethod(rules, tie)}, ${tieFigures(tie)}`,
  ].filter(Boolean);
  const figures = `${String(place ?? '-').padStart(4)} ${formatPoints(total).padStart(11)}`;
  return `${figures}  ${team}${notes.length > 0 ? `  (${notes.join('. ')})` : ''}`;
}

function bodyLines(contest: Contest): string[] {
  const standings = standingsOf(contest);
  if (standings.gaps.length > 0) {
    const missing = standings.gaps.map((gap) => `  ${describeBox(contest, gap)}: ${describeGap(contest, gap)}`);
    return ['', 'No results yet. Scores are missing:', ...missing];
  }
  if (standings.categories.length === 0) return ['', 'No results yet. The contest needs teams and categories.'];
  return rankingsOf(standings).flatMap(({ categoryId, name, placings }) => [
    '',
    name,
    ...placings.map((placing) => placingLine(contest, rulesOf(contest, { categoryId }), placing)),
  ]);
}

export function standingsAsText(contest: Contest): string {
  const title = `${contest.name}, ${contest.date}${contest.finalized ? '' : ' (Provisional)'}`;
  // A control character in a name could forge a line, turn it round, or be obeyed by the terminal.
  return [title, ...bodyLines(contest)]
    .map((line) => withoutDirectionControls(line).replace(/\p{Cc}/gu, ' '))
    .join('\n');
}
