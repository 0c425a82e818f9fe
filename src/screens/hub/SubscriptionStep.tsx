import { useNavigation } from '@react-navigation/native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { LIMITS } from '../../contest/limits';
import type { Contest } from '../../contest/types';
import { endsByContestDay } from '../../entitlement/entitlement';
import { useSubscription } from '../../stores/device/subscription';

/** Said during setup, because buying needs a signal and contest sites often have none. */
export function SubscriptionStep({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const { subscribed, entitlement } = useSubscription();
  if (subscribed && !endsByContestDay(entitlement, contest.date)) return null;
  const inTheWay = contest.teams.length > LIMITS.freeTeams;
  return (
    <Row
      flat
      icon={inTheWay ? 'warning' : 'workspace-premium'}
      color={inTheWay ? 'warning' : 'muted'}
      title={subscribed ? 'Your subscription ends by contest day' : `Free use scores ${LIMITS.freeTeams} teams`}
      detail={`For more teams, ${subscribed ? 'renew' : 'subscribe'} while you have a signal.`}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
