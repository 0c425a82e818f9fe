import { formatPoints, pointsOf } from '../../contest/points';
import { countedCardsPerEntry, highestValue } from '../../contest/rules';
import type { Category, Contest, Criterion, RuleSet } from '../../contest/types';
import { listOf, ordinal } from '../../contest/wording';
import { bestChange, type Climb } from '../../scoring/analysis/bestChange';
import type { CategoryResult, CriterionResult, TeamResult } from '../../scoring/analysis/team';
import { perfectScore } from '../../scoring/entryScore';

export interface Insights {
  readonly strengths: readonly string[];
  readonly weaknesses: readonly string[];
  readonly change: string;
}

interface Mark extends CriterionResult {
  readonly category: Category;
}

const MOST_SENTENCES = 3;
const NOTHING_SCORED = 'No entry of yours was scored.';

const subjectOf = ({ category, criterion }: { category: Category; criterion: Criterion }) =>
  `${category.name} ${criterion.label.toLowerCase()}`;

const namesOf = (results: readonly CategoryResult[]) => listOf(results.map(({ category }) => category.name));

/** A sentence for each mark whose difference, once weighted, shows at two decimals. The largest comes first. */
function byWeight(
  marks: readonly Mark[],
  differenceOf: (mark: Mark) => number,
  say: (subject: string, points: string) => string,
): string[] {
  return marks
    .map((mark) => ({ mark, points: Math.round(differenceOf(mark) * pointsOf(mark.criterion.weight)) }))
    .filter(({ points }) => Number(formatPoints(points, 2)) > 0)
    .sort((a, b) => b.points - a.points)
    .map(({ mark, points }) => say(subjectOf(mark), formatPoints(points, 2)));
}

function strengthsOf(team: TeamResult, marks: readonly Mark[], rules: RuleSet): string[] {
  const perfect = team.categories.filter(({ score }) => score?.total === perfectScore(rules));
  const sentences = [
    ...(perfect.length > 0 ? [`You had a perfect score in ${namesOf(perfect)}.`] : []),
    ...byWeight(
      marks,
      ({ own, field }) => own - field,
      (subject, points) => `${subject} earned you ${points} points over the field’s average.`,
    ),
  ];
  if (sentences.length > 0) return sentences;
  const [best] = [...marks].sort((a, b) => b.own - a.own);
  if (!best) return [NOTHING_SCORED];
  const average = (best.own / countedCardsPerEntry(rules)).toFixed(2);
  return [`Your highest marks were for ${subjectOf(best)}, averaging ${average} a counted card.`];
}

function weaknessesOf(team: TeamResult, marks: readonly Mark[], rules: RuleSet): string[] {
  const missed = team.categories.filter(({ category, score }) => !score && category.countsForOverall);
  const costAgainst = (standard: string, sumOf: (mark: Mark) => number) =>
    byWeight(
      marks,
      (mark) => sumOf(mark) - mark.own,
      (subject, points) => `${subject} cost you ${points} points against ${standard}.`,
    );
  const behindTheBest = costAgainst('the top quarter', ({ topQuarter }) => topQuarter);
  const sentences = [
    ...(missed.length > 0 ? [`With no turn-in, ${namesOf(missed)} added nothing to your overall total.`] : []),
    ...(behindTheBest.length > 0
      ? behindTheBest
      : costAgainst('a perfect score', () => highestValue(rules) * countedCardsPerEntry(rules))),
  ];
  if (sentences.length > 0) return sentences;
  return [marks.length > 0 ? 'None. No criterion cost you as much as 0.01 points.' : NOTHING_SCORED];
}

function changeOf(contest: Contest, team: TeamResult): string {
  const change = bestChange(contest, team);
  if (!change) return 'No single step up the scale, on any one criterion, would have gained you a place.';
  const say = (climb: Climb | null, where: string) =>
    climb ? [`from ${ordinal(climb.from)} to ${ordinal(climb.to)} ${where}`] : [];
  const climbs = [...say(change.inCategory, 'in that category'), ...say(change.overall, 'overall')];
  return `One step up the scale from every judge on ${subjectOf(change)} would have gained the most places: ${listOf(climbs)}.`;
}

/** Strengths and weaknesses in weighted points, so that a criterion matters as much here as it did in the total. */
export function insightsOf(contest: Contest, team: TeamResult): Insights {
  const marks = team.categories.flatMap(({ category, criteria }) => criteria.map((each) => ({ ...each, category })));
  return {
    strengths: strengthsOf(team, marks, contest.rules).slice(0, MOST_SENTENCES),
    weaknesses: weaknessesOf(team, marks, contest.rules).slice(0, MOST_SENTENCES),
    change: changeOf(contest, team),
  };
}
