import { promptFor } from '../../components/wheel/prompt';
import { Wheel } from '../../components/wheel/Wheel';
import { useAttempt } from '../../hooks/useAttempt';
import { feel } from '../../stores/haptics';
import { keyValue, stepBack } from '../../stores/verify';
import type { BlindCardProps } from './BlindCard';
import { MismatchDialog } from './MismatchDialog';

/** The app bar, the chips, the card and two lines of verdict. */
const ABOVE_THE_WHEEL = 330;

const HAPTICS = { keyed: 'step', matched: 'cardDone', mismatched: 'warning', ignored: 'warning' } as const;

export function VerifyWheel({ contest, card, values }: BlindCardProps) {
  const attempt = useAttempt();
  const { rules } = contest;
  const prompt = promptFor(contest, { ...card, values });
  return (
    <>
      <Wheel
        values={rules.allowedValues}
        prompt={prompt}
        restLabel="Mismatch"
        reservedHeight={ABOVE_THE_WHEEL}
        onConfirm={(value) => attempt(() => feel(HAPTICS[keyValue(value)]))}
        onBackspace={() => attempt(stepBack)}
      />
      {!prompt && <MismatchDialog contest={contest} card={card} values={values} />}
    </>
  );
}
