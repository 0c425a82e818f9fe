import { useIsFocused, useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffectEvent, useLayoutEffect } from 'react';

import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { judgedCategories } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { closeKeying, showKeying } from '../../stores/keying/opening';
import { useKeyingStore } from '../../stores/keying/state';
import { WayOn } from '../verify/WayOn';
import { KeyingLayout } from './KeyingLayout';

export function KeyingScreen({ route: { params } }: RouteProps<'Keying'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const attempt = useAttempt();
  const contest = useContest();
  const bar = useScoringBar(contest);
  const { key } = useRoute();
  const keying = useKeyingStore((store) => (store.owner === key ? store.keying : null));
  const hasOnlyVotes = contest.categories.length > 0 && judgedCategories(contest).length === 0;
  const isActive = useIsFocused() && !bar && !hasOnlyVotes;

  const resume = useEffectEvent(() => attempt(() => showKeying(key, contest, params)));
  useLayoutEffect(() => {
    if (isActive) resume();
  }, [isActive, contest]);
  useLayoutEffect(() => () => closeKeying(key), [key]);

  if (hasOnlyVotes && !contest.finalized) {
    return (
      <Screen title="Score entry" help="votes">
        <EmptyState icon="how-to-vote" title="No cards to key" message="Every category takes votes.">
          <WayOn contest={contest} />
        </EmptyState>
      </Screen>
    );
  }
  if (bar) return <CannotScore bar={bar} />;
  return keying && <KeyingLayout keying={keying} target={params} />;
}
