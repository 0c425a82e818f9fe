import { Refusal } from '../../base/refusal';
import { judgedCategories } from '../../contest/lookup';
import { completePlan, removePlan, withPaperDisowned } from '../../contest/plan/planEdits';
import { freeCategories, isScored } from '../../contest/plan/planTables';
import { closeTable, isClosed, reopenTable } from '../../contest/plan/tables';
import { isFixed, traysAt } from '../../contest/plan/trays';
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

export async function closeOrReopen(table: number): Promise<void> {
  const contest = currentContest();
  if (isClosed(contest, table)) {
    return editContestWithUndo(`Table ${table} reopened`, (current) => reopenTable(current, table));
  }
  // Refuses the last open table before anything is asked.
  closeTable(contest, table);
  const moving = judgedCategories(contest).filter(
    ({ id }) => !isScored(contest, id) && traysAt(contest, id, table).length > 0,
  );
  const goAhead =
    moving.length === 0 ||
    (await confirm({
      title: `Close table ${table}?`,
      message: `Its boxes in ${namesOf(moving)} go last on other tables’ trays. If it has already tasted one of these, key a card of that category first, and it will be left as it is.`,
      confirmLabel: 'Close table',
    }));
  if (goAhead) editContestWithUndo(`Table ${table} closed`, (current) => closeTable(current, table));
}
