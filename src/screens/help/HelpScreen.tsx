import { Screen } from '../../components/Screen';

export function HelpScreen() {
  return <Screen title="Help" help="contests" />;
}
