import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LIMITS } from '../../contest/limits';
import type { RouteProps } from '../../routes/routes';
import { billing } from '../../services/billing/deviceBilling';
import { testStore } from '../../services/billing/testStore';
import { useSubscription } from '../../stores/device/subscription';
import { formatCount } from '../../text/wording';
import { PaywallLinks } from './PaywallLinks';
import { describeSubscription } from './subscriptionWording';
import { TestStoreControls } from './TestStoreControls';
import { useOffer, useStoreRequest } from './usePaywall';

const IS_TEST_STORE = billing === testStore;

const TERMS =
  'It renews automatically every year until you cancel it in your store account, at least 24 hours before the renewal.';

function Price() {
  const { offer, retry } = useOffer();
  if (offer === 'loading') return <Text color="muted">Asking the store for the price…</Text>;
  if (offer !== 'unreachable') return <Text variant="headline">{`${offer.price} a ${offer.period}`}</Text>;
  return (
    <>
      <Note tone="warning">The store can’t be reached. Buying needs a signal.</Note>
      <Button tone="tonal" label="Try again" onPress={retry} />
    </>
  );
}

export function PaywallScreen({ route }: RouteProps<'Paywall'>) {
  const subscription = useSubscription();
  const { running, problem, send } = useStoreRequest();
  const { subscribed } = subscription;
  const waiting = running !== null;
  const actions = (
    <>
      {problem && <Note tone="error">{problem}</Note>}
      <Button label="Purchase" busy={running === 'purchase'} disabled={waiting} onPress={() => send('purchase')} />
      <Button
        tone="tonal"
        label="Restore"
        busy={running === 'restore'}
        disabled={waiting}
        onPress={() => send('restore')}
      />
    </>
  );
  return (
    <Screen title="Subscription" help="subscription" footer={subscribed ? undefined : actions}>
      {route.params && !subscribed && <Note tone="warning">{route.params.reason}</Note>}
      <Panel className="gap-2">
        <Text variant="label" color="muted">
          {IS_TEST_STORE ? 'Yearly subscription · Test store' : 'Yearly subscription'}
        </Text>
        {subscribed ? <Text variant="title">{describeSubscription(subscription)}</Text> : <Price />}
        <Text color="muted">{TERMS}</Text>
      </Panel>
      <Panel className="px-0 py-2">
        <Row
          flat
          icon="groups"
          title={`More than ${LIMITS.freeTeams} teams`}
          detail={`Score up to ${formatCount(LIMITS.teams)} teams in a contest.`}
        />
        <Row flat icon="visibility-off" title="No ads" detail="Your lists show only your contests and teams." />
      </Panel>
      <PaywallLinks />
      {IS_TEST_STORE && <TestStoreControls />}
    </Screen>
  );
}
