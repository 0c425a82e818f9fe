import { formatInstant } from '../contest/calendarDate';
import { LIMITS } from '../contest/limits';
import { contestProgress } from '../contest/progress';
import { Refusal } from '../contest/refusal';
import type { Contest } from '../contest/types';
import { countOf } from '../contest/wording';
import { linkToDirectory } from '../directory/link';
import { repository } from '../services/deviceRepository';
import { editContext } from '../services/editContext';
import { deviceLocale, deviceRegion } from '../services/locale';
import { accessTo, earnAllowance } from './access';
import { commit } from './commit';
import { currentContest, openContest } from './contests';
import { directoryTeams } from './directory';
import { ask, confirm, notify } from './prompts';

const COPY_SUFFIX = ' (copy)';

/** "120 cards, changed May 15, 2027, 2:10 PM". */
const describeCopy = (contest: Contest): string =>
  `${countOf(contestProgress(contest).stored, 'card')}, changed ${formatInstant(contest.updatedAt, deviceLocale)}`;

/** Every other id and the draw seed stay, so the copy's results are the same. */
function copyOf(contest: Contest): Contest {
  const stem = [...contest.name].slice(0, LIMITS.nameLength - COPY_SUFFIX.length).join('');
  return { ...contest, id: editContext().newId(), name: stem + COPY_SUFFIX };
}

function storeAndOpen(imported: Contest, replaced?: Contest): void {
  const { contest, directory } = linkToDirectory(imported, directoryTeams(), deviceRegion);
  if (replaced) earnAllowance(contest, accessTo(contest.id));
  commit({ contest: { before: null, after: contest }, directory, replaced });
  openContest(contest.id);
}

function askAboutClash(existing: Contest, imported: Contest) {
  const setAside = repository.readReplaced(existing.id);
  const lines = [
    `On this device: ${describeCopy(existing)}.`,
    `In the file: ${describeCopy(imported)}.`,
    'Replace sets this device’s copy aside, and the contest menu can restore it.',
    setAside && `It deletes the copy that was set aside before (${describeCopy(setAside)}).`,
  ];
  return ask({
    title: `${existing.name} is already on this device`,
    message: lines.filter(Boolean).join('\n\n'),
    choices: [
      { label: 'Keep both', answer: 'keepBoth' },
      { label: 'Replace', answer: 'replace', tone: 'danger' },
    ],
  });
}

/** Stores a contest from a file and opens it. False where the user cancels. */
export async function importContest(imported: Contest): Promise<boolean> {
  const existing = repository.readIntact(imported.id);
  if (!existing) {
    storeAndOpen(imported);
    return true;
  }
  const answer = await askAboutClash(existing, imported);
  if (answer === 'keepBoth') storeAndOpen(copyOf(imported));
  // Read again, so that what is set aside is the latest even after a long wait for the answer.
  if (answer === 'replace') storeAndOpen(imported, repository.readIntact(imported.id));
  return answer !== undefined;
}

export const hasReplacedCopy = (contestId: string): boolean => repository.readReplaced(contestId) !== undefined;

/** Swaps the open contest with the copy that an import replaced, so that neither is lost. */
export async function restoreReplacedCopy(): Promise<void> {
  const current = currentContest();
  const restored = repository.readReplaced(current.id);
  if (!restored) throw new Refusal('Nothing to restore', 'No copy of this contest has been replaced.');
  const message = [
    `Replaced copy: ${describeCopy(restored)}.`,
    `Open now: ${describeCopy(current)}.`,
    'The two swap places, so you can swap back.',
  ].join('\n\n');
  if (!(await confirm({ title: 'Restore the replaced copy?', message, confirmLabel: 'Restore' }))) return;
  commit({ contest: { before: null, after: restored }, replaced: current });
  openContest(restored.id);
  notify({ message: 'Replaced copy restored' });
}
