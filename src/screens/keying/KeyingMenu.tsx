import { useNavigation } from '@react-navigation/native';

import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { leads } from '../../contest/crew/crew';
import { boxNumbers, tableOfEntry } from '../../contest/entries';
import { cursorCard, trayOf } from '../../contest/keying/batch';
import { batchOf, onlyTable } from '../../contest/keying/place';
import { teamOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { changeTable, chooseOrder } from '../../stores/keying/choosing';
import { traysAtTable } from '../../stores/keying/drafts';
import { leaveBatch } from '../../stores/keying/questions';
import { moveOn } from '../../stores/keying/saving';
import { type KeyingState } from '../../stores/keying/state';
import { changeTray } from '../../stores/keying/trays';

interface KeyingMenuProps {
  readonly keying: KeyingState;
  /** Asks which box to correct, where none is in hand. */
  readonly onPickBox: () => void;
  readonly onClose: () => void;
}

function boxInHand({ step }: KeyingState): string | undefined {
  if (step.kind === 'chooseBoxTable') return step.teamId;
  if (step.kind !== 'key') return undefined;
  return (step.batch.order === 'box' ? step.batch.cards[0] : cursorCard(step.batch))?.teamId;
}

export function KeyingMenu({ keying, onPickBox, onClose }: KeyingMenuProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { contest, categoryId, order, step } = keying;
  const batch = batchOf(keying);
  const teamId = boxInHand(keying);
  const earlierTrays = step.kind === 'fillTray' ? traysAtTable(contest, step.tray) : [];
  const isUntied = teamId !== undefined && tableOfEntry(contest, { categoryId, teamId }) === undefined;
  const otherOrder = order === 'box' ? 'judge' : 'box';
  return (
    <MenuSheet
      title="Score entry"
      onClose={onClose}
      items={[
        {
          icon: 'rule',
          title: teamId ? `Correct box ${teamOf(contest, teamId).turnInNumber}` : 'Correct a box',
          detail: leads(contest) ? 'Move cards, No turn-in, Penalty, Lost card' : 'Edit, move or delete cards',
          onPress: teamId ? () => navigation.navigate('Box', { categoryId, teamId }) : onPickBox,
        },
        batch !== null && {
          icon: 'skip-next',
          title: order === 'box' ? 'Go to another box' : 'Go to the next slip',
          detail: 'Leave the rest of this one for later',
          onPress: () => attempt(() => leaveBatch(() => moveOn(batch))),
        },
        batch?.order === 'judge' && {
          icon: 'format-list-numbered',
          title: 'Change the tray',
          detail: 'Its boxes, or their order',
          onPress: () => attempt(() => leaveBatch(() => changeTray(trayOf(batch)))),
        },
        batch?.order === 'box' &&
          isUntied &&
          onlyTable(contest) === undefined && {
            icon: 'table-restaurant',
            title: 'Change the table',
            detail: `This box did not go to table ${batch.table}`,
            onPress: () => attempt(() => changeTable(teamId)),
          },
        ...earlierTrays.map((tray): MenuItem => ({
          icon: 'format-list-numbered',
          title: `Change the tray of ${boxNumbers(contest, tray.teamIds)}`,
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
