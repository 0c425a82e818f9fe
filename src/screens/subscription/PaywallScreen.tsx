import { Screen } from '../../components/Screen';

export function PaywallScreen() {
  return <Screen title="Subscription" help="subscription" />;
}
