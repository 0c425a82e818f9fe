import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { setFullScreen } from '../../services/fullScreen';
import { confirm } from '../../stores/prompts';
import { ResultsWithheld } from '../results/needingResults';
import { AwardsBar } from './AwardsBar';
import { AnnouncerControls, CrowdControls } from './AwardsControls';
import { Stage } from './Stage';
import { useCeremony } from './useCeremony';
import { usePresenterKeys } from './usePresenterKeys';

function NothingToCall({ isWhole }: { readonly isWhole: boolean }) {
  const navigation = useNavigation();
  return (
    <Screen title="Awards mode" help="awards">
      {isWhole ? (
        <EmptyState icon="campaign" title="Nothing to call" message="No team has a place in a category that is called.">
          <Button label="Order and depth" onPress={() => navigation.navigate('Ceremony')} />
        </EmptyState>
      ) : (
        <ResultsWithheld />
      )}
    </Screen>
  );
}

/** Results lies beneath, and would show the crowd every winner. */
function useAskBeforeRevealing(hasSecrets: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasSecrets, ({ data }) => {
    const question = { title: 'Leave awards mode?', message: 'This screen will then show every winner.' };
    void confirm({ ...question, confirmLabel: 'Leave' }).then((leaves) => leaves && navigation.dispatch(data.action));
  });
}

export function AwardsScreen() {
  const contest = useContest();
  const ceremony = useCeremony(contest);
  const { steps, position, facesCrowd, goTo } = ceremony;
  const isFocused = useIsFocused();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePresenterKeys((by) => goTo(position + by));
  useAskBeforeRevealing(facesCrowd && position < steps.length - 1);
  useEffect(() => () => setFullScreen(false), []);

  if (steps.length === 1) return <NothingToCall isWhole={isComplete(contest)} />;
  const Controls = facesCrowd ? CrowdControls : AnnouncerControls;
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {isFocused && <StatusBar hidden />}
      <AwardsBar ceremony={ceremony} isFinal={contest.finalized} />
      <Stage contest={contest} step={steps[position] ?? {}} onPress={() => goTo(position + 1)} />
      <Controls contest={contest} ceremony={ceremony} />
    </View>
  );
}
