import { messageOf, Refusal } from '../../base/refusal';
import type { Contest } from '../../contest/types';
import { InUseElsewhere, StorageFull } from '../../db/problems';
import { storageHasQuota } from '../../services/deviceStorage';
import { useOpenContest } from '../contests/commit';
import { useContestList } from '../contests/contestList';
import { askToDeleteForGood } from '../contests/recentlyDeleted';
import { exportContest } from '../files/exportContest';
import { ask, inform, notify } from '../prompts';
import { directoryTeams } from '../teams/directory';

/** Names only what is there to delete. */
function wayToMakeRoom(): string {
  const { contests, deleted } = useContestList.getState();
  if (deleted.length > 0) return 'Emptying Recently deleted makes room.';
  if (!storageHasQuota) return '';
  if (contests.length === 0)
    return directoryTeams().length > 0 ? 'To make room, delete teams that you no longer need from the directory.' : '';
  return 'To make room, share a contest that you no longer need, delete it, and empty Recently deleted.';
}

async function offerWaysOut({ title, reason }: StorageFull): Promise<void> {
  const { contest } = useOpenContest.getState();
  const { deleted } = useContestList.getState();
  const paragraphs = [
    `${reason} ${wayToMakeRoom()}`.trim(),
    contest && `Everything saved so far is intact. Export keeps a copy of ${contest.name} in a file.`,
  ];
  const choices = [
    ...(deleted.length > 0 ? [{ label: 'Empty Recently deleted', answer: 'empty' } as const] : []),
    ...(contest ? [{ label: 'Export', answer: contest }] : []),
  ];
  const message = paragraphs.filter(Boolean).join('\n\n');
  const answer = await ask<'empty' | Contest>({ title, message, choices, dismissLabel: 'OK' });
  if (answer !== 'empty') return answer && exportContest(answer);
  if (await askToDeleteForGood(deleted)) notify({ message: 'Recently deleted is empty. Try again.' });
}

export function reportFailure(error: unknown): Promise<void> {
  if (error instanceof StorageFull && !(error instanceof InUseElsewhere))
    return offerWaysOut(error).catch(reportFailure);
  return error instanceof Refusal ? inform(error.title, error.reason) : inform("That didn't work", messageOf(error));
}
