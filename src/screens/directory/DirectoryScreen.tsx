import { Screen } from '../../components/Screen';

export function DirectoryScreen() {
  return <Screen title="Team directory" help="directory" />;
}
