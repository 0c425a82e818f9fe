import { Screen } from '../../components/Screen';

export function NewContestScreen() {
  return <Screen title="New contest" help="contests" />;
}
