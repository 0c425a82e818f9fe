import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { LIMITS } from '../../contest/limits';
import { scoringHasStarted } from '../../contest/progress';
import { noDivision, SETUP_STEPS, setupProblems, shortTable } from '../../contest/setup/readiness';
import { useContest } from '../../hooks/useContest';
import type { HubRoutes } from '../../routes/routes';
import { useSubscribed } from '../../stores/device/subscription';
import { FixChip } from './FixChip';

const LATE_CHECKS: Partial<Record<keyof HubRoutes, typeof shortTable>> = { Teams: noDivision, Judges: shortTable };

function Line({
  caption,
  message,
  children,
}: PropsWithChildren<{ readonly caption: string; readonly message: string }>) {
  const isFocused = useIsFocused();
  return (
    <View
      testID={isFocused ? 'next-step' : undefined}
      className="min-h-14 w-full max-w-[720px] flex-row flex-wrap items-center gap-2 self-center pb-1 pl-5 pr-4"
    >
      <View className="min-w-[35%] flex-1">
        <Text variant="caption" color="progress">
          {caption}
        </Text>
        <Text variant="label">{message}</Text>
      </View>
      {children}
    </View>
  );
}

function GoTo({ screen }: { readonly screen: keyof HubRoutes }) {
  const navigation = useNavigation();
  return <Chip label={`Go to ${screen}`} icon="chevron-right" onPress={() => navigation.navigate('Hub', { screen })} />;
}

/** One line above each setup tab: what to do next, and the way to do it. */
export function NextStep({ tab }: { readonly tab: keyof HubRoutes }) {
  const navigation = useNavigation();
  const contest = useContest();
  const subscribed = useSubscribed();
  if (!SETUP_STEPS.some((step) => step === tab)) return null;
  if (contest.finalized) {
    return (
      <Line caption="This contest is final" message="Reopen it to make changes">
        <GoTo screen="Results" />
      </Line>
    );
  }
  // Once scoring has started, only an empty seat or a team without a division still stands in its way.
  const isScoring = scoringHasStarted(contest);
  const problem = isScoring ? LATE_CHECKS[tab]?.(contest) || undefined : setupProblems(contest)[0];
  if (isScoring && !problem) return null;
  const screen = problem?.step ?? 'Scoring';
  const fix = problem?.fixes[0];
  return (
    <Line caption={problem ? 'Next step' : 'Setup is done'} message={problem?.message ?? 'Start scoring'}>
      {screen !== tab && <GoTo screen={screen} />}
      {screen === tab && fix && <FixChip fix={fix} />}
      {screen === tab && problem?.screen && (
        <Chip label={`Go to ${problem.screen}`} icon="chevron-right" onPress={() => navigation.navigate('Divisions')} />
      )}
      {screen === tab && contest.teams.length === 0 && !subscribed && (
        <Chip
          label={`Free up to ${LIMITS.freeTeams} teams`}
          icon="chevron-right"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Line>
  );
}
