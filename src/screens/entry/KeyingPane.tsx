import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Snackbar } from '../../components/Snackbar';
import { TouchPace } from '../../components/TouchPace';
import { promptFor } from '../../components/wheel/prompt';
import { Wheel } from '../../components/wheel/Wheel';
import { filledCards } from '../../contest/entry/saving';
import { cursorCard, type Sheet } from '../../contest/entry/sheet';
import { countOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { enterValue } from '../../stores/entry/keying';
import { moveOn, undo } from '../../stores/entry/saving';
import { type EntryState, hasUnsaved } from '../../stores/entry/state';
import { CursorReadout } from './CursorReadout';
import { useReservedHeight } from './layout';
import { StatusLine } from './StatusLine';

interface KeyingProps {
  readonly entry: EntryState;
  readonly sheet: Sheet;
  readonly onSave: () => void;
}

const isIdle = (entry: EntryState, sheet: Sheet): boolean => !cursorCard(sheet) && !hasUnsaved(entry);

/** Everything here has a fixed height, so the wheel never moves under the thumb. */
export function KeyingPane({ entry, sheet, onSave }: KeyingProps) {
  const attempt = useAttempt();
  const { contest } = entry;
  const { rules } = contest;
  const card = cursorCard(sheet);
  const prompt = card ? promptFor(contest, card) : null;
  return (
    <>
      <View>
        <StatusLine entry={entry} sheet={sheet} />
        <Snackbar overRow />
      </View>
      <View className="mb-2">
        <CursorReadout contest={contest} sheet={sheet} awaited={prompt?.label} />
        <Wheel
          values={rules.allowedValues}
          prompt={prompt}
          restLabel={isIdle(entry, sheet) ? 'Tap a card to edit it' : 'Read back, then Save'}
          reservedHeight={useReservedHeight(rules)}
          onConfirm={enterValue}
          onBackspace={() => attempt(undo)}
          onEnter={isIdle(entry, sheet) ? () => attempt(() => moveOn(sheet)) : onSave}
        />
      </View>
    </>
  );
}

/** Save or, with nothing to key or save, the way on. */
export function SheetButton({ entry, sheet, onSave }: KeyingProps) {
  const attempt = useAttempt();
  if (isIdle(entry, sheet)) {
    const label = sheet.order === 'box' ? 'Next box' : 'Next slip';
    return <Button tone="tonal" label={label} onPress={() => attempt(() => moveOn(sheet))} />;
  }
  const filled = filledCards(entry.contest, sheet).length;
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
