import { useIsFocused, useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffectEvent, useLayoutEffect } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../navigation/routes';
import { closeEntry, showEntry } from '../../stores/entry/opening';
import { useEntryStore } from '../../stores/entry/state';
import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { Desk } from './Desk';

export function ScoreEntryScreen({ route: { params } }: RouteProps<'ScoreEntry'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const attempt = useAttempt();
  const contest = useContest();
  const bar = useScoringBar(contest);
  const { key } = useRoute();
  const entry = useEntryStore((store) => (store.owner === key ? store.entry : null));
  const isActive = useIsFocused() && !bar;

  const resume = useEffectEvent(() => attempt(() => showEntry(key, contest, params)));
  useLayoutEffect(() => {
    if (isActive) resume();
  }, [isActive, contest]);
  useLayoutEffect(() => () => closeEntry(key), [key]);

  if (bar) return <CannotScore bar={bar} />;
  return entry && <Desk entry={entry} target={params} />;
}
