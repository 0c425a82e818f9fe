import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { sampleContest } from '../../contest/setup/generate';
import { useAttempt } from '../../hooks/useAttempt';
import { createContest } from '../../stores/contests/contests';
import { calendarDateOf } from '../../text/calendarDate';

export function NoContests() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const openSample = () => {
    createContest((context) => sampleContest(calendarDateOf(new Date()), Math.random, context));
    navigation.navigate('Hub', { screen: 'Scoring' });
  };
  return (
    <EmptyState
      icon="outdoor-grill"
      title="No contests yet. Tap + to create one."
      message="Or look around first. The sample has five teams, and one box left to score."
    >
      <Button tone="tonal" label="Try a sample contest" onPress={() => attempt(openSample)} />
    </EmptyState>
  );
}
