import { isPenalised, penaltyOn } from '../../contest/entries';
import { addExactly, exact, formatPoints, type Points, pointsOf } from '../../contest/points';
import { countedCardsPerEntry } from '../../contest/rules/rules';
import { highestFor } from '../../contest/rules/scale';
import type { Absence, Category, Contest, Criterion, RuleSet } from '../../contest/types';
import { bestChange, type Climb } from '../../scoring/analysis/bestChange';
import { cardRangeOf } from '../../scoring/analysis/cardRange';
import type { CategoryResult, CriterionResult, TeamResult } from '../../scoring/analysis/team';
import { perfectScore } from '../../scoring/entryScore';
import { fieldName } from '../../scoring/placingWording';
import { listOf, ordinal } from '../../text/wording';
import { averagesOf, formatAverage, scaleOf } from './averages';

export interface Insights {
  readonly strengths: readonly string[];
  readonly weaknesses: readonly string[];
  /** What rulings cost. The two lists above describe only what the judges wrote. */
  readonly rulings: readonly string[];
  readonly change: string;
}

interface Mark extends CriterionResult {
  readonly category: Category;
  readonly rules: RuleSet;
  readonly isPenalised: boolean;
  readonly fieldName: string;
}

interface Remark {
  readonly sentence: string;
  /** The one mark that it is about, if any. */
  readonly mark?: Mark;
}

const MOST_SENTENCES = 3;
const NOTHING_SCORED = 'No entry of yours was scored.';
const NONE_STANDS_OUT = 'None stands out.';
const NO_CARDS = 'The judges wrote no full set of cards to compare.';

const subjectOf = ({ category, criterion }: { category: Category; criterion: Criterion }) =>
  `${category.name} ${criterion.label.toLowerCase()}`;

const namesOf = (results: readonly CategoryResult[]) => listOf(results.map(({ category }) => category.name));

const weighted = (mark: Mark, difference: number): Points => Math.round(difference * pointsOf(mark.criterion.weight));

const perfectSum = ({ rules, criterion }: Mark) =>
  exact(highestFor(rules, criterion.key) * countedCardsPerEntry(rules));

/** The points between a category's worst score and its best. */
const spreadOf = (rules: RuleSet) => cardRangeOf(rules).span * countedCardsPerEntry(rules);

/**
 * A remark on each mark whose difference, once weighted, shows at two decimals. The largest share of its category's
 * spread comes first, so that a category marked out of 100 does not crowd out one marked out of 5.
 */
function byWeight(
  marks: readonly Mark[],
  differenceOf: (mark: Mark) => number,
  say: (points: string, mark: Mark) => string,
) {
  return marks
    .map((mark) => ({ mark, points: weighted(mark, differenceOf(mark)) }))
    .filter(({ points }) => Number(formatPoints(points, 2)) > 0)
    .sort((a, b) => b.points / spreadOf(b.mark.rules) - a.points / spreadOf(a.mark.rules))
    .map(({ mark, points }): Remark => {
      const opening = mark.isPenalised ? 'Before the penalty, ' : '';
      return { mark, sentence: `${opening}${subjectOf(mark)} ${say(formatPoints(points, 2), mark)}.` };
    });
}

/** For a team that beat the field nowhere. Of equal marks it takes the one that cost least. */
function highestMark(marks: readonly Mark[]): Remark[] {
  // How far up its own scale, since scales and panels may differ.
  const shareOf = (mark: Mark) => {
    const { low, high } = scaleOf(mark.rules, mark.criterion.key);
    return (averagesOf(mark, mark.rules).own - low) / (high - low);
  };
  const costOf = (mark: Mark) => weighted(mark, mark.topQuarter - mark.own);
  const [best, next] = [...marks].sort((a, b) => shareOf(b) - shareOf(a) || costOf(a) - costOf(b));
  if (!best || !next) return [];
  const average = formatAverage(averagesOf(best, best.rules).own);
  return [
    { mark: best, sentence: `Your highest marks were for ${subjectOf(best)}, averaging ${average} a counted card.` },
  ];
}

function strengthsOf(team: TeamResult, marks: readonly Mark[]): Remark[] {
  const perfect = team.categories.filter(
    ({ rules, score, written }) => score && written?.total === perfectScore(rules),
  );
  const opening = perfect.some(({ entry }) => penaltyOn(entry)) ? 'The judges gave you' : 'You had';
  const remarks = [
    ...(perfect.length > 0 ? [{ sentence: `${opening} a perfect score in ${namesOf(perfect)}.` }] : []),
    ...byWeight(
      marks,
      ({ own, field }) => own - field,
      (points, mark) => `earned you ${points} points over the ${mark.fieldName}’s average`,
    ),
  ];
  return remarks.length > 0 ? remarks.slice(0, MOST_SENTENCES) : highestMark(marks);
}

function weaknessesOf(marks: readonly Mark[]): Remark[] {
  const costAgainst = (standard: string, standardOf: (mark: Mark) => number) =>
    byWeight(
      marks,
      (mark) => standardOf(mark) - mark.own,
      (points) => `cost you ${points} points against ${standard}`,
    ).slice(0, MOST_SENTENCES);
  const behindTheBest = costAgainst('the top quarter', ({ topQuarter }) => topQuarter);
  return behindTheBest.length > 0 ? behindTheBest : costAgainst('a perfect score', perfectSum);
}

function rulingsOf({ categories }: TeamResult): string[] {
  const lostTo = (kind: Absence['kind'], opening: string) => {
    const lost = categories.filter(
      ({ category, position }) => category.countsForOverall && position.placing.absence === kind,
    );
    return lost.length > 0 && `${opening}, ${namesOf(lost)} added nothing to your overall total.`;
  };
  const penalised = categories.filter(({ entry, score }) => score && penaltyOn(entry));
  const judged = penalised.filter(({ written }) => written);
  const unjudged = penalised.filter(({ written }) => !written);
  const cost = addExactly(judged.map(({ score, written }) => (written?.total ?? 0) - (score?.total ?? 0)));
  const penalties = judged.length === 1 ? 'The penalty' : 'The penalties';
  return [
    judged.length > 0 && `${penalties} in ${namesOf(judged)} cost you ${formatPoints(cost, 2)} points.`,
    unjudged.length > 0 && `A penalty gave ${namesOf(unjudged)} the lowest score on every criterion.`,
    lostTo('noTurnIn', 'With no turn-in'),
    lostTo('disqualified', 'Being disqualified'),
  ].filter((sentence) => sentence !== false);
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
  const marks = team.categories.flatMap(({ category, rules, position, entry, criteria }) =>
    criteria.map((each) => ({
      ...each,
      category,
      rules,
      isPenalised: isPenalised(entry, each.criterion.key),
      fieldName: fieldName(position.ranking),
    })),
  );
  const strengths = strengthsOf(team, marks);
  // A mark between the field and its top quarter would otherwise be on both lists.
  const others = marks.filter((mark) => !strengths.some((strength) => strength.mark === mark));
  const weaknesses = weaknessesOf(others);

  const noMarks = team.categories.some(({ score }) => score) ? NO_CARDS : NOTHING_SCORED;
  const sentencesOf = (remarks: readonly Remark[], none: string) =>
    remarks.length > 0 ? remarks.map(({ sentence }) => sentence) : [marks.length > 0 ? none : noMarks];
  const isFlawless = weaknessesOf(marks).length === 0;
  return {
    strengths: sentencesOf(strengths, NONE_STANDS_OUT),
    weaknesses: sentencesOf(
      weaknesses,
      isFlawless ? 'None. No criterion cost you as much as 0.01 points.' : NONE_STANDS_OUT,
    ),
    rulings: rulingsOf(team),
    change: changeOf(contest, team),
  };
}
