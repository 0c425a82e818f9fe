import { create } from 'zustand';

import { reasonOf, Refusal } from '../../../base/refusal';
import type { Backup } from '../../../db/backup/file';
import { ifRoom, StorageFull } from '../../../db/problems';
import { listOf } from '../../../text/wording';
import { useOpenContest } from '../../contests/commit';
import { refreshContestList } from '../../contests/contestList';
import { dismissNotice, notify } from '../../prompts';
import { type RestoreStep, stepsToRestore } from './steps';

export interface RestorePreview {
  readonly backup: Backup;
  readonly steps: readonly RestoreStep[];
}

/** The backup that is waiting for the user's word. */
export const useRestorePreview = create<{ preview: RestorePreview | null }>(() => ({ preview: null }));

export function previewBackup(backup: Backup): void {
  // An Undo on offer would change the device beneath the preview.
  dismissNotice();
  useRestorePreview.setState({ preview: { backup, steps: stepsToRestore(backup) } });
}

export const closePreview = (): void => useRestorePreview.setState({ preview: null });

interface Done {
  readonly title: string;
  readonly takeBack: () => void;
}

/** Latest first. It stops at one that fails, since that one may need those before it. Returns what is left. */
function rollBack(done: readonly Done[]): readonly Done[] {
  const left = [...done];
  for (let last = left.at(-1); last && ifRoom(last.takeBack); last = left.at(-1)) left.pop();
  refreshContestList();
  return left;
}

function failureAt({ title }: RestoreStep, error: unknown, left: readonly Done[]): Refusal {
  const outcome =
    left.length === 0
      ? 'Nothing was changed.'
      : `${listOf(left.map((done) => done.title))} had been restored by then. Import the backup again for the rest.`;
  const reason = `The restore stopped at ${title}. ${outcome}\n\n${reasonOf(error)}`;
  return error instanceof StorageFull
    ? new StorageFull(`${reason} Untick some contests to restore fewer.`)
    : new Refusal('The backup was not restored', reason);
}

/** Makes every step or, after a failure, takes back those that were made. */
export function restore(steps: readonly RestoreStep[]): void {
  useOpenContest.setState({ contest: null });
  const done: Done[] = [];
  for (const step of steps) {
    try {
      done.push({ title: step.title, takeBack: step.run() });
    } catch (error) {
      throw failureAt(step, error, rollBack(done));
    }
  }
  notify({ message: 'Backup restored' });
}
