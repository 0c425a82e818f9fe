import { Refusal } from '../../base/refusal';
import { canScore } from '../../contest/access';
import { withMilestone } from '../../contest/history/record';
import type { Contest } from '../../contest/types';
import { linkToDirectory } from '../../directory/link';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { deviceRegion } from '../../services/locale';
import { accessTo, earnAllowance } from '../contests/access';
import { commitContest } from '../contests/commit';
import { currentContest, openContest } from '../contests/contests';
import { askWhichCopy, cautionsOn, copyOf, describeCopy } from '../contests/copies';
import { returnTeams } from '../contests/returningTeams';
import { mergeHelperCopy, mergeImported } from '../phones/merge';
import { confirm, inform, notify } from '../prompts';
import { directoryTeams } from '../teams/directory';

function storeAndOpen(imported: Contest): void {
  const { contest, directory } = linkToDirectory(imported, directoryTeams(), deviceRegion);
  commitContest({ before: null, after: contest, bringsBack: true, directory });
  openContest(contest.id);
}

/** The imported copy as it is stored in place of the one on this device. */
export function asReplacement(imported: Contest): Contest {
  earnAllowance(imported, accessTo(imported.id));
  return withMilestone(imported, 'replaced', editContext());
}

/** Only one copy is kept aside, so a Replace costs the one that is there. */
export function costOfReplacing(contestId: string): string[] {
  const setAside = repository.readReplaced(contestId);
  if (!setAside) return [];
  return [`It deletes the copy that was set aside before (${describeCopy(setAside)}), with any unsaved cards on it.`];
}

async function mergeAndOpen(existing: Contest, imported: Contest): Promise<'Hub' | 'Conflicts'> {
  const { summary, hasConflicts } = mergeImported(existing, imported);
  openContest(existing.id);
  await inform('Merged', `${summary}.`);
  return hasConflicts ? 'Conflicts' : 'Hub';
}

const STOPS_HELPING = 'With names it is no longer a helper’s copy, so scoring it here will need a subscription.';

/** Stores a contest from a file and opens it. Gives the screen that follows, or nothing where the user cancels. */
export async function importContest(imported: Contest): Promise<'Hub' | 'Conflicts' | undefined> {
  const existing = repository.readIntact(imported.id);
  if (!existing) {
    storeAndOpen(imported);
    return 'Hub';
  }
  const consequences = [
    `Merge adds the file’s ${existing.isHelperCopy ? 'names and cards' : 'cards'} to this device’s.`,
    ...(existing.isHelperCopy && !canScore(imported, accessTo(imported.id)) ? [STOPS_HELPING] : []),
    'Replace sets this device’s copy aside, and the contest menu can restore it.',
    ...costOfReplacing(existing.id),
  ];
  const answer = await askWhichCopy(existing, `In the file: ${describeCopy(imported)}.`, consequences, {
    canMerge: true,
  });
  if (answer === 'merge') return mergeAndOpen(existing, imported);
  if (answer) storeAndOpen(answer === 'keepBoth' ? copyOf(imported) : asReplacement(imported));
  return answer && 'Hub';
}

export const hasReplacedCopy = (contestId: string): boolean => repository.readReplaced(contestId) !== undefined;

async function askToAddWork(current: Contest, helpers: Contest): Promise<void> {
  const message = `It is a helper’s copy (${describeCopy(helpers)}), and has no names. Its cards can be merged into this one.`;
  if (!(await confirm({ title: 'Merge the replaced copy?', message, confirmLabel: 'Merge' }))) return;
  notify({ message: mergeHelperCopy(current, helpers) });
}

/** Swaps the open contest with the copy that an import replaced, so that neither is lost. */
export async function restoreReplacedCopy(): Promise<void> {
  const current = currentContest();
  const replaced = repository.readReplaced(current.id);
  if (!replaced) throw new Refusal('Nothing to restore', 'No copy of this contest has been replaced.');
  if (replaced.isHelperCopy) return askToAddWork(current, replaced);
  const message = [
    `Replaced copy: ${describeCopy(replaced)}.`,
    `Open now: ${describeCopy(current)}.`,
    'The two swap places, so you can swap back.',
    ...cautionsOn(current),
  ].join('\n\n');
  if (!(await confirm({ title: 'Restore the replaced copy?', message, confirmLabel: 'Restore' }))) return;
  const after = withMilestone(replaced, 'restored', editContext());
  commitContest({ before: null, after, bringsBack: true, swapsBack: true });
  returnTeams(after);
  openContest(after.id);
  notify({ message: 'Replaced copy restored' });
}
