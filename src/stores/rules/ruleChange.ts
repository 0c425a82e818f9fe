import { checkChange } from '../../contest/access';
import { rulesChanged } from '../../contest/differences';
import { penaltyOn } from '../../contest/entries';
import { scorecardsChanged } from '../../contest/history/remarks';
import { fillSeats } from '../../contest/judges/judgeEdits';
import { seatChoice } from '../../contest/judges/seatChange';
import { freeSeats } from '../../contest/judges/seating';
import { categoryOf, findById, rulesOf } from '../../contest/lookup';
import { categoryProgress, scoringHasStarted } from '../../contest/progress';
import {
  boxesUnder,
  type CriterionMatches,
  likelyMatches,
  sameCriteria,
  scoredCriteria,
  withFittingKeys,
  withKeys,
  withKeysOf,
  withNamesakes,
} from '../../contest/rules/criterionKeys';
import {
  describeCriteriaChange,
  describeSeatChange,
  describeFollowingScorecards,
  describeSpareCards,
} from '../../contest/rules/ruleChangeWording';
import { changeRulesAndSeats, changeScorecard } from '../../contest/rules/ruleEdits';
import { seatsPerTable } from '../../contest/rules/seats';
import { describeLosses, setCategories } from '../../contest/setup/categoryEdits';
import type { Category, Contest, RuleSet } from '../../contest/types';
import { describeEffect, effectOfChange } from '../../scoring/ruleChange';
import { countOf } from '../../text/wording';
import { accessTo } from '../contests/access';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { unsavedIn } from '../keying/drafts';
import { prizeNote } from '../prizes/prizes';
import { ask, type Choice } from '../prompts';

/** What only the user can say about a rule change. */
export interface CardDecisions {
  readonly matches: CriterionMatches;
  /** The seats that stop scoring. */
  readonly stopping: readonly number[];
}

// A `categoryId` means that category's scorecard, and null the contest's rules.

const hasCards = (contest: Contest, categoryId: string | null): boolean =>
  categoryId === null ? scoringHasStarted(contest) : categoryProgress(contest, categoryId).stored > 0;

/** Whether anything hangs on the criteria's keys. Unsaved values and penalties can come before the first card. */
const holdsScores = (contest: Contest, categoryId: string | null): boolean =>
  hasCards(contest, categoryId) ||
  unsavedIn(contest).some((card) => categoryId === null || card.categoryId === categoryId) ||
  boxesUnder(contest, categoryId).some(({ entry }) => penaltyOn(entry));

export const needsDecisions = (contest: Contest, rules: RuleSet, categoryId: string | null = null): boolean =>
  holdsScores(contest, categoryId) &&
  (!sameCriteria(rulesOf(contest, { categoryId }), rules) ||
    seatChoice(contest, rules.judgesPerEntry, categoryId).count > 0);

function keyedFor(contest: Contest, categoryId: string | null, rules: RuleSet, matches?: CriterionMatches): RuleSet {
  if (!holdsScores(contest, categoryId)) return withFittingKeys(rules, contest.rules);
  const scored = scoredCriteria(contest, categoryId);
  const taken = matches ?? likelyMatches(scored, rules.criteria);
  return withKeys(rules, withNamesakes(taken, rules, scored, contest.rules), scored);
}

interface RuleChange {
  readonly categoryId: string | null;
  readonly title: string;
  readonly change: (contest: Contest) => Contest;
  readonly describeSeats: (before: Contest, after: Contest) => string[];
}

/** Asks first where the change bears on cards, seats or a category's work. False where the user backs out. */
async function askToMake({ categoryId, title, change, describeSeats }: RuleChange): Promise<boolean> {
  const before = currentContest();
  const after = change(before);
  // A change that would be refused is not worth a question.
  checkChange({ before, after }, accessTo(before.id));
  const missing = seatsPerTable(after) > seatsPerTable(before) ? freeSeats(after).length : 0;
  const rescores = hasCards(before, categoryId) && (rulesChanged(before, after) || scorecardsChanged(before, after));
  const losses = [describeLosses(before, after), prizeNote(change)].filter(Boolean).join(' ');
  if (missing === 0 && !rescores && !losses) {
    if (before.categories.every(({ id }) => findById(after.categories, id))) editContest(change);
    else editContestWithUndo('Rules and categories changed', change);
    return true;
  }
  const paragraphs = [
    losses,
    ...(holdsScores(before, categoryId)
      ? [describeCriteriaChange(before, after, categoryId), ...describeSeats(before, after)]
      : []),
    rescores && describeEffect(effectOfChange(before, after)),
    missing > 0 && `${countOf(missing, 'seat has', 'seats have')} no judge, and a box needs a card from every seat.`,
  ];
  const seating: Choice<boolean> = { label: `Change rules and seat ${countOf(missing, 'judge')}`, answer: true };
  const seatsJudges = await ask({
    title,
    message: paragraphs.filter(Boolean).join('\n\n'),
    choices: [...(missing > 0 ? [seating] : []), { label: 'Change rules', answer: false }],
  });
  if (seatsJudges === undefined) return false;
  editContestWithUndo('Rules changed', (contest, context) =>
    seatsJudges ? fillSeats(change(contest), context) : change(contest),
  );
  return true;
}

/** Gives the open contest these rules and, until scoring starts, these categories. */
export function askToChangeRules(
  edited: RuleSet,
  { matches, stopping = [] }: Partial<CardDecisions> = {},
  categories?: readonly Category[],
): Promise<boolean> {
  const current = currentContest();
  const rules = keyedFor(current, null, edited, matches);
  const isInUse = ({ id }: Category) => findById(current.categories, id) && holdsScores(current, id);
  const keyed = categories?.map((category) => (isInUse(category) ? category : withKeysOf(rules, category)));
  return askToMake({
    categoryId: null,
    title: 'Change the rules?',
    change: (contest) => {
      const changed = changeRulesAndSeats(contest, rules, stopping);
      return keyed ? setCategories(changed, keyed) : changed;
    },
    describeSeats: (before, after) => [
      describeSeatChange(before, rules, stopping),
      describeFollowingScorecards(before, after),
    ],
  });
}

export function askToChangeScorecard(
  categoryId: string,
  edited: RuleSet,
  { matches, stopping = [] }: Partial<CardDecisions> = {},
): Promise<boolean> {
  const rules = keyedFor(currentContest(), categoryId, edited, matches);
  return askToMake({
    categoryId,
    title: `Change the rules for ${categoryOf(currentContest(), categoryId).name}?`,
    change: (contest) => changeScorecard(contest, categoryId, rules, stopping),
    describeSeats: (before, after) => [describeSpareCards(before, after, categoryId, stopping)],
  });
}
