import { Screen } from '../../components/Screen';

export function RulesScreen() {
  return <Screen title="Rules" help="rules" />;
}
