import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Snackbar } from '../../components/Snackbar';
import { TouchPace } from '../../components/TouchPace';
import { promptFor, valuesOnWheel } from '../../components/wheel/prompt';
import { Wheel } from '../../components/wheel/Wheel';
import { cursorCard, type Batch } from '../../contest/keying/batch';
import { filledCards } from '../../contest/keying/saving';
import { rulesOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { moveOn, undo } from '../../stores/keying/saving';
import { hasUnsaved, type KeyingState } from '../../stores/keying/state';
import { enterValue } from '../../stores/keying/values';
import { countOf } from '../../text/wording';
import { CursorReadout } from './CursorReadout';
import { useReservedHeight } from './layout';
import { StatusLine } from './StatusLine';

interface KeyingProps {
  readonly keying: KeyingState;
  readonly batch: Batch;
  readonly onSave: () => void;
}

const isIdle = (keying: KeyingState, batch: Batch): boolean => !cursorCard(batch) && !hasUnsaved(keying);

/** Everything here has a fixed height, so the wheel never moves under the thumb. */
export function KeyingPane({ keying, batch, onSave }: KeyingProps) {
  const attempt = useAttempt();
  const { contest } = keying;
  const rules = rulesOf(contest, batch);
  const card = cursorCard(batch);
  const prompt = card ? promptFor(contest, card) : null;
  return (
    <>
      <View>
        <StatusLine keying={keying} batch={batch} />
        <Snackbar overRow />
      </View>
      <View className="mb-2">
        <CursorReadout contest={contest} batch={batch} awaited={prompt?.label} />
        <Wheel
          values={valuesOnWheel(rules, prompt)}
          prompt={prompt}
          restLabel={isIdle(keying, batch) ? 'Tap a card to edit it' : 'Read back, then Save'}
          reservedHeight={useReservedHeight(rules)}
          onConfirm={enterValue}
          onBackspace={() => attempt(undo)}
          onEnter={isIdle(keying, batch) ? () => attempt(() => moveOn(batch)) : onSave}
        />
      </View>
    </>
  );
}

/** Save or, with nothing to key or save, the way on. */
export function BatchButton({ keying, batch, onSave }: KeyingProps) {
  const attempt = useAttempt();
  if (isIdle(keying, batch)) {
    const label = batch.order === 'box' ? 'Next box' : 'Next slip';
    return <Button tone="tonal" label={label} onPress={() => attempt(() => moveOn(batch))} />;
  }
  const filled = filledCards(keying.contest, batch).length;
  return (
    <TouchPace value="after wheel">
      <Button
        testID="save-scores"
        tone={filled > 0 ? 'primary' : 'tonal'}
        label={filled > 0 ? `Save ${countOf(filled, 'card')}` : 'Save'}
        onPress={onSave}
      />
    </TouchPace>
  );
}
