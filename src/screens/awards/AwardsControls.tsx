import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { hasPrizes } from '../../contest/prizes/prizes';
import type { Contest } from '../../contest/types';
import { useWindowClass } from '../../hooks/useWindowClass';
import { callHeading } from '../../scoring/callWording';
import type { Step } from '../../scoring/ceremonySteps';
import { nameInResults, rankingTitle } from '../../scoring/placingWording';
import { listOf } from '../../text/wording';
import { UncalledPrizes } from './UncalledPrizes';
import type { Ceremony } from './useCeremony';

function describeNext(contest: Contest, { round, call }: Step = {}): string {
  if (!round) return 'That was the last award.';
  if (!call) return `Next: ${rankingTitle(round.ranking)}`;
  return `Next: ${callHeading(call)}, ${listOf(call.placings.map(({ teamId }) => nameInResults(contest, teamId)))}`;
}

interface ControlsProps {
  readonly contest: Contest;
  readonly ceremony: Ceremony;
}

/** For the person with the microphone, who alone sees what comes next. */
export function AnnouncerControls({ contest, ceremony: { steps, position, hasMoved, goTo } }: ControlsProps) {
  const navigation = useNavigation();
  const { isSideways } = useWindowClass();
  const next = steps[position + 1];
  const ahead =
    !next && hasPrizes(contest) ? (
      <Button tone="plain" icon="payments" label="Payout sheet" onPress={() => navigation.navigate('Payouts')} />
    ) : (
      <Text testID="call-next" variant="prose" color="muted" numberOfLines={2} className="text-center">
        {describeNext(contest, next)}
      </Text>
    );
  return (
    <View className="w-full max-w-[720px] gap-2 self-center px-4 pb-3">
      {position === 0 && <UncalledPrizes contest={contest} />}
      {hasMoved && (
        <Note tone="warning">
          The results or the order have changed. Awards mode goes on from the first call that differs.
        </Note>
      )}
      {!isSideways && <View className="min-h-[52px] justify-center">{ahead}</View>}
      <ProgressBar label="Awards called" done={position} total={steps.length - 1} />
      <View className="flex-row items-center gap-2">
        <Button tone="tonal" label="Previous" disabled={position === 0} onPress={() => goTo(position - 1)} />
        {isSideways && <View className="flex-[2]">{ahead}</View>}
        <Button
          label={next ? 'Next' : 'Finish'}
          className="flex-1"
          onPress={() => (next ? goTo(position + 1) : navigation.goBack())}
        />
      </View>
    </View>
  );
}

export function CrowdControls({ contest, ceremony: { steps, position, goTo } }: ControlsProps) {
  return (
    <View className="flex-row items-center px-1">
      <IconButton icon="chevron-left" label="Previous" disabled={position === 0} onPress={() => goTo(position - 1)} />
      <Text variant="title" color="faint" numberOfLines={1} className="flex-1 text-center">
        {position > 0 && contest.name}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next"
        disabled={!steps[position + 1]}
        onPress={() => goTo(position + 1)}
      />
    </View>
  );
}
