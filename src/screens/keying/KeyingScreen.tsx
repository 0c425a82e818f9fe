import { useIsFocused, useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffectEvent, useLayoutEffect } from 'react';

import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { closeKeying, showKeying } from '../../stores/keying/opening';
import { useKeyingStore } from '../../stores/keying/state';
import { KeyingLayout } from './KeyingLayout';

export function KeyingScreen({ route: { params } }: RouteProps<'Keying'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const attempt = useAttempt();
  const contest = useContest();
  const bar = useScoringBar(contest);
  const { key } = useRoute();
  const keying = useKeyingStore((store) => (store.owner === key ? store.keying : null));
  const isActive = useIsFocused() && !bar;

  const resume = useEffectEvent(() => attempt(() => showKeying(key, contest, params)));
  useLayoutEffect(() => {
    if (isActive) resume();
  }, [isActive, contest]);
  useLayoutEffect(() => () => closeKeying(key), [key]);

  if (bar) return <CannotScore bar={bar} />;
  return keying && <KeyingLayout keying={keying} target={params} />;
}
