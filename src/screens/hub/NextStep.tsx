import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { LIMITS } from '../../contest/limits';
import { statusOf } from '../../contest/progress';
import { SETUP_STEPS, setupProblems } from '../../contest/readiness';
import { useContest } from '../../hooks/useContest';
import type { HubRoutes } from '../../navigation/routes';
import { useSubscribed } from '../../stores/subscription';
import { FixChip } from './FixChip';

/** One line above each setup tab: what to do next, and the way to do it. */
export function NextStep({ tab }: { readonly tab: keyof HubRoutes }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const contest = useContest();
  const subscribed = useSubscribed();
  if (!isFocused || statusOf(contest) !== 'setup' || !SETUP_STEPS.some((step) => step === tab)) return null;
  const [problem] = setupProblems(contest);
  const screen = problem?.step ?? 'Scoring';
  const fix = problem?.fixes[0];
  return (
    <View
      testID="next-step"
      className="min-h-14 w-full max-w-[720px] flex-row items-center gap-2 self-center pb-1 pl-5 pr-4"
    >
      <View className="flex-1">
        <Text variant="caption" color="progress">
          {problem ? 'Next step' : 'Setup is done'}
        </Text>
        <Text variant="label">{problem?.message ?? 'Start scoring'}</Text>
      </View>
      {screen !== tab && (
        <Chip label={`Go to ${screen}`} icon="chevron-right" onPress={() => navigation.navigate('Hub', { screen })} />
      )}
      {screen === tab && fix && <FixChip fix={fix} />}
      {screen === tab && tab === 'Teams' && !subscribed && (
        <Chip
          label={`Free up to ${LIMITS.freeTeams} teams`}
          icon="chevron-right"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
