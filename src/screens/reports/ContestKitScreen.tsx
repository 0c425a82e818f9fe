import { Screen } from '../../components/Screen';

export function ContestKitScreen() {
  return <Screen title="Contest kit" help="reports" />;
}
