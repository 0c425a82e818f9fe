import { useNavigation } from '@react-navigation/native';

import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { cursorCard, trayOf } from '../../contest/entry/sheet';
import { teamOf } from '../../contest/lookup';
import { listOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseOrder } from '../../stores/entry/choosing';
import { tappedTrays } from '../../stores/entry/drafts';
import { leaveSheet } from '../../stores/entry/questions';
import { moveOn } from '../../stores/entry/saving';
import { type EntryState, sheetOf } from '../../stores/entry/state';
import { changeTray } from '../../stores/entry/trays';

interface EntryMenuProps {
  readonly entry: EntryState;
  /** Asks which box to correct, where none is in hand. */
  readonly onPickBox: () => void;
  readonly onClose: () => void;
}

function boxInHand({ step }: EntryState): string | undefined {
  if (step.kind === 'chooseBoxTable') return step.teamId;
  if (step.kind !== 'key') return undefined;
  return (step.sheet.order === 'box' ? step.sheet.cards[0] : cursorCard(step.sheet))?.teamId;
}

export function EntryMenu({ entry, onPickBox, onClose }: EntryMenuProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { contest, categoryId, order, step } = entry;
  const sheet = sheetOf(entry);
  const teamId = boxInHand(entry);
  const earlierTrays = step.kind === 'fillTray' ? tappedTrays(contest, step.tray) : [];
  const otherOrder = order === 'box' ? 'judge' : 'box';
  return (
    <MenuSheet
      title="Score entry"
      onClose={onClose}
      items={[
        {
          icon: 'rule',
          title: teamId ? `Correct box ${teamOf(contest, teamId).turnInNumber}` : 'Correct a box',
          detail: 'Move cards, No turn-in, Penalty, Lost card',
          onPress: teamId ? () => navigation.navigate('Box', { categoryId, teamId }) : onPickBox,
        },
        sheet !== null && {
          icon: 'skip-next',
          title: order === 'box' ? 'Go to another box' : 'Go to the next slip',
          detail: 'Leave the rest of this one for later',
          onPress: () => attempt(() => leaveSheet(() => moveOn(sheet))),
        },
        sheet?.order === 'judge' && {
          icon: 'format-list-numbered',
          title: 'Change the tray',
          detail: 'Its boxes, or their order',
          onPress: () => attempt(() => leaveSheet(() => changeTray(trayOf(sheet)))),
        },
        ...earlierTrays.map((tray): MenuItem => ({
          icon: 'format-list-numbered',
          title: `Change the tray of ${listOf(tray.teamIds.map((id) => teamOf(contest, id).turnInNumber))}`,
          detail: 'Its boxes, their order, or a late slip',
          onPress: () => changeTray(tray),
        })),
        {
          icon: 'swap-horiz',
          title: `Key by ${otherOrder}`,
          detail: otherOrder === 'box' ? "One box's cards, seat by seat" : "One judge's slip, box by box",
          onPress: () => attempt(() => chooseOrder(otherOrder)),
        },
      ]}
    />
  );
}
