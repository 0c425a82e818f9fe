import { Screen } from '../../components/Screen';

export function ScoreEntryScreen() {
  return <Screen title="Score entry" help="scoring" />;
}
