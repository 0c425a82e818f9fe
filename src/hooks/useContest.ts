import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Contest } from '../contest/types';
import { useOpenContest } from '../stores/commit';
import { currentContest } from '../stores/contests';
import { dismissNotice } from '../stores/prompts';

const ignoreChanges = () => () => undefined;

/** The open contest. A screen out of sight does not follow it, so a Save never redraws the hub beneath. */
export function useContest(): Contest {
  return useSyncExternalStore(useIsFocused() ? useOpenContest.subscribe : ignoreChanges, currentContest);
}

/** The contest that a form starts from. An Undo on offer is withdrawn, since it would change it beneath the form. */
export function useContestOnArrival(): Contest {
  const [contest] = useState(currentContest);
  useEffect(() => dismissNotice(), []);
  return contest;
}
