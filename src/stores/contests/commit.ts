import { create } from 'zustand';

import { setupChanged } from '../../contest/differences';
import { statusOf } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import type { Transaction } from '../../db/repository';
import { repository } from '../../services/deviceRepository';
import { dismissNotice } from '../prompts';
import { publishDirectory } from '../teams/directory';
import { refreshContestList } from './contestList';

/** The contest that the hub and the screens above it show. */
export const useOpenContest = create<{ contest: Contest | null }>(() => ({ contest: null }));

/** Stores a change, and only then publishes it: the screen never shows what is not stored. */
export function commit(change: Transaction): void {
  repository.commit(change);
  // An Undo on offer would also take back this later change.
  dismissNotice();
  if (change.directory) publishDirectory(change.directory);
  if (!change.contest) return;
  const { before, after } = change.contest;
  if (useOpenContest.getState().contest?.id === after.id) useOpenContest.setState({ contest: after });
  if (!before || setupChanged(before, after) || statusOf(before) !== statusOf(after)) refreshContestList();
}
