import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Contest } from '../contest/types';
import { useOpenContest } from '../stores/commit';
import { currentContest } from '../stores/contests';

const ignoreChanges = () => () => undefined;

/** The open contest. A screen out of sight does not follow it, so a Save never redraws the hub beneath. */
export function useContest(): Contest {
  return useSyncExternalStore(useIsFocused() ? useOpenContest.subscribe : ignoreChanges, currentContest);
}
