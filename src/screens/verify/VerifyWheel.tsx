import { promptFor, valuesOnWheel } from '../../components/wheel/prompt';
import { Wheel } from '../../components/wheel/Wheel';
import { rulesOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { useWindowClass } from '../../hooks/useWindowClass';
import { rekeyValue, undoVerifying } from '../../stores/cards/verify';
import { feel } from '../../stores/device/settings';
import type { BlindCardProps } from './BlindCard';
import { MismatchDialog } from './MismatchDialog';

/** The app bar and the margin, and in one pane also the chips, the card and two lines of verdict. */
const RESERVED = { twoPanes: 72, onePane: 330 };

const HAPTICS = { keyed: 'step', matched: 'cardDone', mismatched: 'warning', ignored: 'warning' } as const;

export function VerifyWheel({ contest, card, values }: BlindCardProps) {
  const attempt = useAttempt();
  const { hasTwoPanes } = useWindowClass();
  const rules = rulesOf(contest, card);
  const prompt = promptFor(contest, { ...card, values });
  return (
    <>
      <Wheel
        values={valuesOnWheel(rules, prompt)}
        prompt={prompt}
        restLabel="Mismatch"
        reservedHeight={hasTwoPanes ? RESERVED.twoPanes : RESERVED.onePane}
        onConfirm={(value) => attempt(() => feel(HAPTICS[rekeyValue(value)]))}
        onBackspace={() => attempt(undoVerifying)}
      />
      {!prompt && <MismatchDialog contest={contest} card={card} values={values} />}
    </>
  );
}
