import { create } from 'zustand';

import { repository } from '../services/deviceRepository';
import { useOpenContest } from './commit';
import { refreshContestList } from './contestList';
import { publishDirectory } from './directory';
import { dismissNotice, inform } from './prompts';

/** Counts the times that the open contest has vanished, after which no screen that showed it can stay. */
export const useContestsLost = create(() => 0);

/** Shows the open contest as it is stored now, which another tab may have changed. */
export function refreshOpenContest(): void {
  const shown = useOpenContest.getState().contest;
  if (!shown) return;
  const contest = repository.readIntact(shown.id) ?? null;
  if (contest === shown) return;
  // An Undo on offer would also take back the other tab's change.
  dismissNotice();
  useOpenContest.setState({ contest });
  if (contest) return;
  useContestsLost.setState((count) => count + 1);
  void inform(`${shown.name} was closed`, 'It was deleted in another tab, or can no longer be read.');
}

export function refreshFromStorage(): void {
  refreshOpenContest();
  refreshContestList();
  publishDirectory(repository.readDirectory());
}
