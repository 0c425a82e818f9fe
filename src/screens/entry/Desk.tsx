import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Frame } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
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
import { KeyingPane } from './KeyingPane';
import { useIsShort } from './layout';
import { OpenPicker, type Picker } from './OpenPicker';
import { OrderSwitch } from './OrderSwitch';
import { PickerChips } from './PickerChips';
import { SheetTiles } from './SheetTiles';

interface DeskProps {
  readonly entry: EntryState;
  readonly target: StackRoutes['ScoreEntry'];
}

/** The cards or a chooser, with the wheel or the chooser's question below them, or beside them on a wide screen. */
export function Desk({ entry, target }: DeskProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { hasTwoPanes } = useWindowClass();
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
      <View className={`w-full flex-1 self-center ${hasTwoPanes ? 'max-w-[1440px] flex-row' : 'max-w-[720px]'}`}>
        <View className={`flex-1 gap-2 px-4 ${hasTwoPanes ? 'max-w-[50%]' : ''}`}>
          {showsOrders && <OrderSwitch order={entry.order} />}
          <PickerChips entry={entry} onOpen={setPicker} />
          <View className="flex-1">
            {sheet && <SheetTiles entry={entry} sheet={sheet} />}
            {picker !== 'box' && <Chooser entry={entry} />}
          </View>
        </View>
        <View className={`px-4 pb-3 ${hasTwoPanes ? 'w-1/2 justify-center' : ''}`}>
          {sheet ? (
            <KeyingPane entry={entry} sheet={sheet} onSave={() => attempt(saveAndGoOn)} />
          ) : (
            <ChooserPrompt entry={entry} />
          )}
        </View>
      </View>
      {picker && <OpenPicker picker={picker} entry={entry} onOpen={setPicker} />}
    </Frame>
  );
}
