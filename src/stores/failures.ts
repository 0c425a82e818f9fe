import { messageOf, Refusal } from '../contest/refusal';
import { ChangedElsewhere, StorageFull } from '../db/problems';
import { useOpenContest } from './commit';
import { exportContest } from './exportContest';
import { refreshFromStorage } from './otherTabs';
import { confirm, inform } from './prompts';

async function offerExport({ title, reason }: StorageFull): Promise<void> {
  const { contest } = useOpenContest.getState();
  if (!contest) return inform(title, reason);
  const message = `${reason}\n\nEverything saved so far is intact. Export keeps a copy of ${contest.name} in a file.`;
  if (await confirm({ title, message, confirmLabel: 'Export', dismissLabel: 'OK' })) {
    await exportContest(contest).catch(reportFailure);
  }
}

export function reportFailure(error: unknown): Promise<void> {
  if (error instanceof StorageFull) return offerExport(error);
  if (error instanceof ChangedElsewhere) refreshFromStorage();
  return error instanceof Refusal ? inform(error.title, error.reason) : inform("That didn't work", messageOf(error));
}
