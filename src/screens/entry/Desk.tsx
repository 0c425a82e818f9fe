import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Frame } from '../../components/Screen';
import { Snackbar } from '../../components/Snackbar';
import { UndoButton } from '../../components/UndoButton';
import { usePanes } from '../../components/wheel/usePanes';
import { unsavedCards } from '../../contest/entry/sheet';
import { useAttempt } from '../../hooks/useAttempt';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { StackRoutes } from '../../navigation/routes';
import { discardDraft } from '../../stores/entry/opening';
import { DISCARD_TITLE } from '../../stores/entry/questions';
import { save, undo } from '../../stores/entry/saving';
import { type EntryState, hasUnsaved, sheetOf } from '../../stores/entry/state';
import { Chooser } from './Chooser';
import { ChooserPrompt } from './ChooserPrompt';
import { KeyingPane, SheetButton } from './KeyingPane';
import { useIsShort } from './layout';
import { OpenPicker, type Picker } from './OpenPicker';
import { OrderSwitch } from './OrderSwitch';
import { PickerChips } from './PickerChips';
import { SheetTiles } from './SheetTiles';

interface DeskProps {
  readonly entry: EntryState;
  readonly target: StackRoutes['ScoreEntry'];
}

/** The cards or a chooser, with the wheel or the chooser's question below them, or beside them in a wide window. */
export function Desk({ entry, target }: DeskProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { hasTwoPanes, isSideways } = useWindowClass();
  const { cardsWidth, wheelWidth } = usePanes();
  const [picker, setPicker] = useState<Picker | null>(null);
  const release = useDiscardGuard(hasUnsaved(entry), DISCARD_TITLE, discardDraft);
  const sheet = sheetOf(entry);
  const showsOrders = !useIsShort() || !sheet;
  const canUndo = hasUnsaved(entry) || entry.earlier.length > 0 || entry.lastSave !== null;

  async function saveAndGoOn() {
    const cameForThis = unsavedCards(sheet).some(
      ({ teamId, judgeId }) => teamId === target?.teamId && judgeId === target.judgeId,
    );
    const allSaved = await save();
    // Someone who was sent here for one card wants the screen that sent them, not the next box.
    if (!allSaved || !cameForThis) return;
    release();
    navigation.goBack();
  }

  const keying = sheet && { entry, sheet, onSave: () => attempt(saveAndGoOn) };
  // While a chooser is up, a notice lies here, where it covers no box and no table.
  const orders = showsOrders && (
    <View className="mb-2">
      <OrderSwitch order={entry.order} />
      {!sheet && <Snackbar overRow />}
    </View>
  );

  return (
    <Frame
      title={showsOrders ? 'Score entry' : `By ${entry.order}`}
      help="scoring"
      actions={
        <>
          <UndoButton disabled={!canUndo} onPress={() => attempt(undo)} />
          <IconButton icon="more-vert" label="Score entry menu" onPress={() => setPicker('menu')} />
        </>
      }
    >
      <View className={`flex-1 self-center ${hasTwoPanes ? 'flex-row' : ''}`}>
        <View className={`px-4 ${hasTwoPanes ? '' : 'flex-1'}`} style={{ width: cardsWidth }}>
          {!isSideways && orders}
          <PickerChips entry={entry} onOpen={setPicker} />
          <View className="mt-2 flex-1">
            {sheet && <SheetTiles entry={entry} sheet={sheet} />}
            {picker !== 'box' && <Chooser entry={entry} />}
          </View>
          {isSideways && keying && (
            <View className="pb-2 pt-1">
              <SheetButton {...keying} />
            </View>
          )}
        </View>
        <View className={isSideways ? 'pr-4' : 'justify-center px-4 pb-3'} style={{ width: wheelWidth }}>
          {isSideways && orders}
          {keying ? <KeyingPane {...keying} /> : <ChooserPrompt entry={entry} />}
          {!isSideways && keying && <SheetButton {...keying} />}
        </View>
      </View>
      {picker && <OpenPicker picker={picker} entry={entry} onOpen={setPicker} />}
    </Frame>
  );
}
