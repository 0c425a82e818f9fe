import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { categoryProgress, contestProgress } from '../../contest/progress';
import { formatCount } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { useWindowClass } from '../../hooks/useWindowClass';
import { resumeVerifying, stepBack, useVerifying } from '../../stores/verify';
import { BlindCard } from './BlindCard';
import { LastVerdict } from './LastVerdict';
import { NothingToVerify } from './NothingToVerify';
import { PlanChips } from './PlanChips';
import { VerifyWheel } from './VerifyWheel';

export function VerifyScreen() {
  // The store may still hold another contest's cards, so nothing is drawn until it has resumed.
  const [resumed, setResumed] = useState(false);
  useLayoutEffect(() => {
    resumeVerifying();
    setResumed(true);
  }, []);
  return resumed && <Verifying />;
}

function Verifying() {
  useKeepAwake();
  const attempt = useAttempt();
  const contest = useContest();
  const { hasTwoPanes } = useWindowClass();
  const { plan, queue, values, last } = useVerifying();
  const [card] = queue;
  const { verified, keyed } = plan.categoryId ? categoryProgress(contest, plan.categoryId) : contestProgress(contest);
  const canUndo = last !== null || Object.keys(values).length > 0;
  return (
    <Screen
      title="Verify cards"
      subtitle={`${formatCount(verified)} of ${formatCount(keyed)} verified`}
      help="verifying"
      scroll={false}
      wide={hasTwoPanes}
      actions={<IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={() => attempt(stepBack)} />}
    >
      <View className={`flex-1 pb-4 ${hasTwoPanes ? 'w-[1000px] flex-row items-center gap-8 self-center px-4' : ''}`}>
        <ScrollView className="flex-1" contentContainerClassName="grow gap-2 px-4">
          <PlanChips contest={contest} plan={plan} canSkip={queue.length > 1} />
          <ProgressBar label="Cards verified" done={verified} total={keyed} />
          {card && <BlindCard contest={contest} card={card} values={values} />}
          {last && <LastVerdict contest={contest} last={last} />}
          {!card && <NothingToVerify contest={contest} />}
        </ScrollView>
        {card && <VerifyWheel contest={contest} card={card} values={values} />}
      </View>
    </Screen>
  );
}
