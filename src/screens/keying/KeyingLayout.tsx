import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Frame } from '../../components/Screen';
import { Snackbar } from '../../components/Snackbar';
import { usePanes } from '../../components/wheel/usePanes';
import { WheelUndo } from '../../components/wheel/WheelUndo';
import { unsavedCards } from '../../contest/keying/batch';
import { batchOf } from '../../contest/keying/place';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { StackRoutes } from '../../routes/routes';
import { discardDraft } from '../../stores/keying/opening';
import { DISCARD_TITLE } from '../../stores/keying/questions';
import { save, undo } from '../../stores/keying/saving';
import { type KeyingState, hasUnsaved } from '../../stores/keying/state';
import { BatchTiles } from './BatchTiles';
import { Chooser } from './Chooser';
import { ChooserPrompt } from './ChooserPrompt';
import { BatchButton, KeyingPane } from './KeyingPane';
import { useIsShort } from './layout';
import { OpenPicker, type Picker } from './OpenPicker';
import { OrderSwitch } from './OrderSwitch';
import { PickerChips } from './PickerChips';

interface KeyingLayoutProps {
  readonly keying: KeyingState;
  readonly target: StackRoutes['Keying'];
}

/** The cards or a chooser, with the wheel or the chooser's question below them, or beside them in a wide window. */
export function KeyingLayout({ keying, target }: KeyingLayoutProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { hasTwoPanes, isSideways } = useWindowClass();
  const { cardsWidth, wheelWidth } = usePanes();
  const [picker, setPicker] = useState<Picker | null>(null);
  const release = useAskBeforeLeaving(hasUnsaved(keying), DISCARD_TITLE, discardDraft);
  const batch = batchOf(keying);
  const showsOrders = !useIsShort() || !batch;
  const canUndo = hasUnsaved(keying) || keying.earlier.length > 0 || keying.lastSave !== null;

  async function saveAndGoOn() {
    const cameForThis = unsavedCards(batch).some(
      ({ teamId, judgeId }) => teamId === target?.teamId && judgeId === target.judgeId,
    );
    const allSaved = await save();
    // Someone who was sent here for one card wants the screen that sent them, not the next box.
    if (!allSaved || !cameForThis) return;
    release();
    navigation.goBack();
  }

  const inHand = batch && { keying, batch, onSave: () => attempt(saveAndGoOn) };
  // While a chooser is up, a notice lies here, where it covers no box and no table.
  const orders = showsOrders && (
    <View className="mb-2">
      <OrderSwitch order={keying.order} />
      {!batch && <Snackbar overRow />}
    </View>
  );

  return (
    <Frame
      title={showsOrders ? 'Score entry' : `By ${keying.order}`}
      help="scoring"
      actions={
        <>
          <WheelUndo canUndo={canUndo} onUndo={() => attempt(undo)} />
          <IconButton icon="more-vert" label="Score entry menu" onPress={() => setPicker('menu')} />
        </>
      }
    >
      <View className={`flex-1 self-center ${hasTwoPanes ? 'flex-row' : ''}`}>
        <View className={`px-4 ${hasTwoPanes ? '' : 'flex-1'}`} style={{ width: cardsWidth }}>
          {!isSideways && orders}
          <PickerChips keying={keying} onOpen={setPicker} />
          <View className="mt-2 flex-1">
            {batch && <BatchTiles keying={keying} batch={batch} />}
            {picker !== 'box' && <Chooser keying={keying} />}
          </View>
          {isSideways && inHand && (
            <View className="pb-2 pt-1">
              <BatchButton {...inHand} />
            </View>
          )}
        </View>
        <View className={isSideways ? 'pr-4' : 'justify-center px-4 pb-3'} style={{ width: wheelWidth }}>
          {isSideways && orders}
          {inHand ? <KeyingPane {...inHand} /> : <ChooserPrompt keying={keying} />}
          {!isSideways && inHand && <BatchButton {...inHand} />}
        </View>
      </View>
      {picker && <OpenPicker picker={picker} keying={keying} onOpen={setPicker} />}
    </Frame>
  );
}
