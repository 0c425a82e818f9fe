import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
import { categoryProgress, contestProgress } from '../../contest/progress';
import { formatCount } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { useWindowClass } from '../../hooks/useWindowClass';
import { leaveVerifying, resumeVerifying, stepBack, useVerifying } from '../../stores/verify';
import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { BlindCard } from './BlindCard';
import { LastVerdict } from './LastVerdict';
import { NothingToVerify } from './NothingToVerify';
import { PlanChips } from './PlanChips';
import { VerifyWheel } from './VerifyWheel';

const SCREEN = { title: 'Verify cards', help: 'verifying' } as const;

export function VerifyScreen() {
  const bar = useScoringBar(useContest());
  const isOpen = useVerifying((state) => state.isOpen);
  useLayoutEffect(() => {
    resumeVerifying();
    return leaveVerifying;
  }, []);
  if (bar) return <CannotScore bar={bar} screen={SCREEN} />;
  return isOpen && <Verifying />;
}

function Verifying() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const attempt = useAttempt();
  const contest = useContest();
  const { hasTwoPanes } = useWindowClass();
  const { plan, queue, values, last } = useVerifying();
  const [card] = queue;
  const { verified, keyed } = plan.categoryId ? categoryProgress(contest, plan.categoryId) : contestProgress(contest);
  const canUndo = last !== null || Object.keys(values).length > 0;
  return (
    <Screen
      {...SCREEN}
      subtitle={`${formatCount(verified)} of ${formatCount(keyed)} verified`}
      scroll={false}
      wide={hasTwoPanes}
      actions={<UndoButton disabled={!canUndo} onPress={() => attempt(stepBack)} />}
    >
      <View className={`flex-1 pb-4 ${hasTwoPanes ? 'w-[1000px] flex-row items-center gap-8 self-center px-4' : ''}`}>
        <ScrollView
          className={hasTwoPanes ? 'h-full max-h-[440px] flex-1' : 'flex-1'}
          contentContainerClassName="grow gap-2 px-4"
        >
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
