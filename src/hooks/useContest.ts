import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';

import type { Contest } from '../contest/types';
import { useOpenContest } from '../stores/contests/commit';
import { currentContest } from '../stores/contests/contests';

const ignoreChanges = () => () => undefined;

/** The open contest. A screen out of sight does not follow it, so a Save never redraws the hub beneath. */
export function useContest(): Contest {
  return useSyncExternalStore(useIsFocused() ? useOpenContest.subscribe : ignoreChanges, currentContest);
}

/** The contest as it stood when the screen opened, for a form to start from. */
export const useContestOnArrival = (): Contest => useState(currentContest)[0];
