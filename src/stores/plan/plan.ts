import { Refusal } from '../../base/refusal';
import { closeTable } from '../../contest/plan/closing';
import { completePlan, removePlan, withPaperDisowned } from '../../contest/plan/planEdits';
import { freeCategories } from '../../contest/plan/planTables';
import { reopenTable } from '../../contest/plan/tables';
import { isFixed } from '../../contest/plan/trays';
import type { Category } from '../../contest/types';
import { listOf } from '../../text/wording';
import { currentContest, editContestWithUndo } from '../contests/contests';
import { ask, confirm } from '../prompts';

const namesOf = (categories: readonly Category[]) => listOf(categories.map(({ name }) => name));

export const makePlan = (): void => editContestWithUndo('Tables planned', completePlan);

/** Categories that are on paper are planned again only if the user says so, and those under way never. */
export async function planAgain(): Promise<void> {
  const free = freeCategories(currentContest());
  const printed = freeCategories(withPaperDisowned(currentContest())).filter((category) => !free.includes(category));
  if (free.length + printed.length === 0) {
    throw new Refusal('Nothing is left to plan', 'Every category has boxes checked in or cards keyed.');
  }
  const scope =
    printed.length === 0
      ? 'unprinted'
      : await ask({
          title: 'Change trays that are on paper?',
          message: `The slips and lists for ${namesOf(printed)} would have to be printed again.`,
          choices: [
            ...(free.length > 0 ? [{ label: 'Only what is not printed', answer: 'unprinted' as const }] : []),
            { label: 'Plan them again', answer: 'all' as const, tone: 'danger' as const },
          ],
        });
  if (!scope) return;
  const disowned = scope === 'all' ? printed : [];
  editContestWithUndo('Tables planned again', (contest) => completePlan(withPaperDisowned(contest, disowned)));
}

export async function discardPlan(): Promise<void> {
  const contest = currentContest();
  const goAhead =
    !contest.trays?.some((tray) => isFixed(contest, tray)) ||
    (await confirm({
      title: 'Remove a plan that is in use?',
      message: 'Some of its trays are printed or under way, and a new plan may not match them. No score changes.',
      confirmLabel: 'Remove',
      tone: 'danger',
    }));
  if (goAhead) editContestWithUndo('Plan removed', removePlan);
}

export const closeBefore = (table: number, untasted: readonly Category[]): void =>
  editContestWithUndo(`Table ${table} closed`, (contest) => closeTable(contest, table, untasted));

export const reopen = (table: number): void =>
  editContestWithUndo(`Table ${table} reopened`, (contest) => reopenTable(contest, table));
