import { checkChange } from '../../contest/access';
import { rulesChanged } from '../../contest/differences';
import { penaltyOn, storedEntries } from '../../contest/entries';
import { fillSeats } from '../../contest/judges/judgeEdits';
import { seatChoice } from '../../contest/judges/seatChange';
import { freeSeats } from '../../contest/judges/seating';
import { scoringHasStarted } from '../../contest/progress';
import {
  type CriterionMatches,
  likelyMatches,
  sameCriteria,
  scoredCriteria,
  withFittingKeys,
  withKeys,
} from '../../contest/rules/criterionKeys';
import { describeCriteriaChange, describeSeatChange } from '../../contest/rules/ruleChangeWording';
import { changeRulesAndSeats } from '../../contest/rules/ruleEdits';
import type { Contest, RuleSet } from '../../contest/types';
import { describeEffect, effectOfChange } from '../../scoring/ruleChange';
import { countOf } from '../../text/wording';
import { accessTo } from '../contests/access';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { unsavedIn } from '../keying/drafts';
import { ask, type Choice } from '../prompts';

/** What only the user can say about a rule change. */
export interface CardDecisions {
  readonly matches: CriterionMatches;
  /** The seats that stop scoring. */
  readonly stopping: readonly number[];
}

/** Whether anything hangs on the criteria's keys. Unsaved values and penalties can come before the first card. */
const holdsScores = (contest: Contest): boolean =>
  scoringHasStarted(contest) ||
  unsavedIn(contest).length > 0 ||
  storedEntries(contest).some(({ entry }) => penaltyOn(entry));

export const needsDecisions = (contest: Contest, rules: RuleSet): boolean =>
  holdsScores(contest) && (!sameCriteria(contest.rules, rules) || seatChoice(contest, rules.judgesPerEntry).count > 0);

function keyedFor(contest: Contest, rules: RuleSet, matches?: CriterionMatches): RuleSet {
  if (!holdsScores(contest)) return withFittingKeys(rules, contest.rules);
  const scored = scoredCriteria(contest);
  return withKeys(rules, matches ?? likelyMatches(scored, rules.criteria), scored);
}

/** Answers whether to seat the missing judges too, or undefined where the user backs out. */
function askAboutChange(before: Contest, after: Contest, stopping: readonly number[], missing: number) {
  const paragraphs = [
    ...(holdsScores(before)
      ? [describeCriteriaChange(before, after), describeSeatChange(before, after.rules, stopping)]
      : []),
    scoringHasStarted(before) && describeEffect(effectOfChange(before, after)),
    missing > 0 && `${countOf(missing, 'seat has', 'seats have')} no judge, and a box needs a card from every seat.`,
  ];
  const seating: Choice<boolean> = { label: `Change rules and seat ${countOf(missing, 'judge')}`, answer: true };
  return ask({
    title: 'Change the rules?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    choices: [...(missing > 0 ? [seating] : []), { label: 'Change rules', answer: false }],
  });
}

/** Gives the open contest these rules, asking first where that bears on its cards or seats. False where the user backs out. */
export async function askToChangeRules(
  edited: RuleSet,
  { matches, stopping = [] }: Partial<CardDecisions> = {},
): Promise<boolean> {
  const before = currentContest();
  const rules = keyedFor(before, edited, matches);
  const change = (contest: Contest) => changeRulesAndSeats(contest, rules, stopping);
  const after = change(before);
  // A change that would be refused is not worth a question.
  checkChange({ before, after }, accessTo(before.id));
  const missing = rules.judgesPerEntry > before.rules.judgesPerEntry ? freeSeats(after).length : 0;
  if (missing === 0 && (!rulesChanged(before, after) || !scoringHasStarted(before))) {
    editContest(change);
    return true;
  }
  const seatsJudges = await askAboutChange(before, after, stopping, missing);
  if (seatsJudges === undefined) return false;
  editContestWithUndo('Rules changed', (contest, context) =>
    seatsJudges ? fillSeats(change(contest), context) : change(contest),
  );
  return true;
}
