import { Screen } from '../../components/Screen';

export function BoxScreen() {
  return <Screen title="Box" help="corrections" />;
}
