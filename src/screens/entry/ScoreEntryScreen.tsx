import { useNavigationState, useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../navigation/routes';
import { closeEntry, followContest, openEntry } from '../../stores/entry/opening';
import { useEntryStore } from '../../stores/entry/state';
import { CannotScore, useScoringBar } from './CannotScore';
import { Desk } from './Desk';

export function ScoreEntryScreen({ route: { params } }: RouteProps<'ScoreEntry'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const attempt = useAttempt();
  const contest = useContest();
  const entry = useEntryStore((store) => store.entry);
  const bar = useScoringBar(contest);

  // A box's corrections can open a second entry screen above this one, and the store then belongs to that.
  const { key, name } = useRoute();
  const isTopmost = useNavigationState(({ routes }) => routes.filter((each) => each.name === name).at(-1)?.key === key);
  const isOpen = isTopmost && !bar;

  const unvisited = useRef(params);
  const open = useEffectEvent(() => {
    attempt(() => openEntry(contest, unvisited.current));
    unvisited.current = undefined;
  });
  useLayoutEffect(() => {
    if (!isOpen) return;
    open();
    return closeEntry;
  }, [isOpen]);
  useLayoutEffect(() => followContest(contest), [contest]);

  if (bar) return <CannotScore bar={bar} />;
  return isOpen && entry && <Desk entry={entry} target={params} />;
}
