import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { ProgressBar } from '../../components/ProgressBar';
import { Frame } from '../../components/Screen';
import { Snackbar } from '../../components/Snackbar';
import { usePanes } from '../../components/wheel/usePanes';
import { WheelUndo } from '../../components/wheel/WheelUndo';
import { categoryProgress, contestProgress } from '../../contest/progress';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { useWindowClass } from '../../hooks/useWindowClass';
import { unverifiedAmong } from '../../scoring/prizeBoxes';
import { leaveVerifying, resumeVerifying, undoVerifying, useVerifying } from '../../stores/cards/verify';
import { formatCount } from '../../text/wording';
import { BlindCard } from './BlindCard';
import { LastVerdict } from './LastVerdict';
import { NothingToVerify } from './NothingToVerify';
import { PlanChips } from './PlanChips';
import { PrizeProgress } from './PrizeProgress';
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
  const { cardsWidth, wheelWidth } = usePanes();
  const { plan, queue, first, values, last } = useVerifying();
  const [card] = queue;
  const { verified, keyed } = plan.categoryId ? categoryProgress(contest, plan.categoryId) : contestProgress(contest);
  const waiting = unverifiedAmong(contest, first).length;
  const count =
    waiting > 0
      ? { done: first.length - waiting, total: first.length, what: 'prize boxes verified' }
      : { done: verified, total: keyed, what: 'verified' };
  const canUndo = last !== null || Object.keys(values).length > 0;
  return (
    <Frame
      {...SCREEN}
      subtitle={`${formatCount(count.done)} of ${formatCount(count.total)} ${count.what}`}
      actions={<WheelUndo canUndo={canUndo} onUndo={() => attempt(undoVerifying)} />}
    >
      <View className={`flex-1 self-center pb-4 ${hasTwoPanes ? 'flex-row items-center' : ''}`}>
        <View className={hasTwoPanes ? 'h-full max-h-[440px]' : 'flex-1'} style={{ width: cardsWidth }}>
          <ScrollView contentContainerClassName="grow gap-2 px-4">
            <PlanChips contest={contest} plan={plan} canSkip={queue.length > 1} />
            <ProgressBar
              label={waiting > 0 ? 'Prize boxes verified' : 'Cards verified'}
              done={count.done}
              total={count.total}
            />
            {card && <BlindCard contest={contest} card={card} values={values} />}
            {card && plan.order === 'prizes' && waiting === 0 && (
              <PrizeProgress contest={contest} plan={plan} boxes={first.length} />
            )}
            {last && <LastVerdict contest={contest} last={last} />}
            {!card && <NothingToVerify contest={contest} />}
          </ScrollView>
          <Snackbar />
        </View>
        {card && (
          <View style={{ width: wheelWidth }}>
            <VerifyWheel contest={contest} card={card} values={values} />
          </View>
        )}
      </View>
    </Frame>
  );
}
