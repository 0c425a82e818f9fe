import { conflictsOf } from '../../contest/conflicts/disputed';
import { mergeFile } from '../../contest/exchange/mergeCopies';
import { describeMerge } from '../../contest/exchange/news';
import { withArrivals } from '../../contest/exchange/receive';
import type { Contest } from '../../contest/types';
import { linkToDirectory } from '../../directory/link';
import { editContext } from '../../services/editContext';
import { deviceRegion } from '../../services/locale';
import { accessTo, earnAllowance } from '../contests/access';
import { commitContest } from '../contests/commit';
import { directoryTeams } from '../teams/directory';

/** Stores a merge in one write. A copy with names puts any teams that came with it into the directory. */
export function storeMerge(before: Contest | null, merged: Contest): Contest {
  if (merged === before) return before;
  const stamped = { ...merged, updatedAt: editContext().now };
  const hasNewTeams = !merged.isHelperCopy && merged.teams !== before?.teams;
  const linked = hasNewTeams ? linkToDirectory(stamped, directoryTeams(), deviceRegion) : undefined;
  // A helper that gains the names has its own work back, as in an import, whatever its subscription.
  const bringsBack = before?.isHelperCopy === true;
  earnAllowance(merged, accessTo(merged.id));
  return commitContest({
    before,
    after: linked?.contest ?? stamped,
    directory: linked?.directory,
    recorded: true,
    bringsBack,
  });
}

/** A helper's copy is no contest by itself. Brought back, its work joins the copy that has come since. */
export function mergeHelperCopy(own: Contest, helpers: Contest): string {
  return describeMerge(own, storeMerge(own, withArrivals(own, helpers.changes)));
}

/** Merges a whole contest file into the copy on this device, and says what came. */
export function mergeImported(own: Contest, file: Contest): { summary: string; hasConflicts: boolean } {
  const merged = storeMerge(own, mergeFile(own, file));
  return { summary: describeMerge(own, merged), hasConflicts: conflictsOf(merged).length > 0 };
}
