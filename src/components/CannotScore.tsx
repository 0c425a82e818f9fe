import { useNavigation } from '@react-navigation/native';

import { canScore, scoringLocked } from '../contest/access';
import { leadNeeded } from '../contest/crew/authority';
import { leads } from '../contest/crew/crew';
import { judgedCategories } from '../contest/lookup';
import type { Contest } from '../contest/types';
import type { HubRoutes } from '../routes/routes';
import { accessTo } from '../stores/contests/access';
import { useSubscribed } from '../stores/device/subscription';
import type { AppBarProps } from './AppBar';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Screen } from './Screen';

interface Bar {
  readonly icon: IconName;
  readonly title: string;
  readonly reason: string;
  /** The tab where it can be lifted. With none, it takes a subscription. */
  readonly tab?: keyof HubRoutes;
}

const lacking = (tab: keyof HubRoutes, icon: IconName): Bar => ({
  icon,
  tab,
  title: `No ${tab.toLowerCase()} yet`,
  reason: `Add ${tab.toLowerCase()} before scoring.`,
});

/** What keeps a contest from taking cards, so that it can be said before any are keyed. */
export function useScoringBar(contest: Contest, { needsJudges = true } = {}): Bar | null {
  const subscribed = useSubscribed();
  if (contest.finalized) {
    return {
      icon: 'lock',
      title: 'This contest is final',
      reason: 'Reopen it from Results to change it.',
      tab: 'Results',
    };
  }
  // What needs no judges is the desk and the votes, which are the lead's.
  if (!needsJudges && !leads(contest)) {
    const { title, reason } = leadNeeded(contest);
    return { icon: 'devices', title, reason, tab: 'Scoring' };
  }
  if (contest.teams.length === 0) return lacking('Teams', 'groups');
  const isAllVotes = contest.categories.length > 0 && judgedCategories(contest).length === 0;
  if (needsJudges && !isAllVotes && contest.judges.length === 0) return lacking('Judges', 'gavel');
  if (contest.categories.length === 0) return lacking('Categories', 'category');
  if (subscribed || canScore(contest, accessTo(contest.id))) return null;
  const { title, reason } = scoringLocked();
  return { icon: 'lock', title, reason };
}

interface CannotScoreProps {
  readonly bar: Bar;
  readonly screen?: AppBarProps;
}

export function CannotScore({ bar: { icon, title, reason, tab }, screen }: CannotScoreProps) {
  const navigation = useNavigation();
  return (
    <Screen title="Score entry" help="scoring" {...screen}>
      <EmptyState icon={icon} title={title} message={reason}>
        {tab ? (
          <Button label={`Open ${tab}`} onPress={() => navigation.navigate('Hub', { screen: tab }, { pop: true })} />
        ) : (
          <Button label="See the subscription" onPress={() => navigation.navigate('Paywall', { reason })} />
        )}
      </EmptyState>
    </Screen>
  );
}
