import { finalLock } from '../../contest/access';
import { conflictsOf } from '../../contest/conflicts/disputed';
import type { Resolution } from '../../contest/conflicts/resolutions';
import { settle } from '../../contest/conflicts/settle';
import type { Conflict } from '../../contest/conflicts/types';
import { conflictTitle } from '../../contest/conflicts/wording';
import type { Contest } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { commitContest } from '../contests/commit';
import { currentContest } from '../contests/contests';
import { notify } from '../prompts';

const store = (after: Contest) =>
  commitContest({ before: currentContest(), after: { ...after, updatedAt: editContext().now }, recorded: true });

/** Says whether there was anything to do: a second touch finds it settled. */
export function settleConflict(conflict: Conflict, resolution: Resolution): boolean {
  const before = currentContest();
  if (before.finalized) throw finalLock();
  if (!conflictsOf(before).includes(conflict)) return false;
  store(settle(before, conflict, resolution, editContext()));
  return true;
}

/**
 * No later change can put two versions in dispute again, so Undo takes the choice off the record. It is on offer only
 * until the next change or screen, which is before any other phone can have heard of the choice.
 */
export function settleWithUndo(conflict: Conflict, resolution: Resolution): void {
  const before = currentContest();
  if (!settleConflict(conflict, resolution)) return;
  notify({
    message: `Settled: ${conflictTitle(before, conflict)}`,
    action: { label: 'Undo', run: () => store(before) },
  });
}
