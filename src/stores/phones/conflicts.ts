import { finalLock } from '../../contest/access';
import { conflictsOf } from '../../contest/conflicts/disputed';
import type { Resolution } from '../../contest/conflicts/resolutions';
import { settle } from '../../contest/conflicts/settle';
import type { Conflict } from '../../contest/conflicts/types';
import { editContext } from '../../services/editContext';
import { commitContest } from '../contests/commit';
import { currentContest } from '../contests/contests';

export function settleConflict(conflict: Conflict, resolution: Resolution): void {
  const [before, context] = [currentContest(), editContext()];
  if (before.finalized) throw finalLock();
  // A second touch finds it settled.
  if (!conflictsOf(before).includes(conflict)) return;
  commitContest({
    before,
    after: { ...settle(before, conflict, resolution, context), updatedAt: context.now },
    recorded: true,
  });
}
