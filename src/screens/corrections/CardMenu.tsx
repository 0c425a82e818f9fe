import { useNavigation } from '@react-navigation/native';

import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { deleteCard } from '../../contest/cards/cardEdits';
import { averageOf } from '../../contest/cards/lostCard';
import { awaitedFromSlip, slipTeams } from '../../contest/cards/slips';
import { leads } from '../../contest/crew/crew';
import { boxNumbers, cardAt, describeCard, entryOf } from '../../contest/entries';
import { BOXES_PER_TABLE } from '../../contest/judges/seating';
import { rulesOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { averageLostCards } from '../../stores/cards/lostCards';
import { slipHolding } from '../../stores/keying/trays';
import { useCorrect } from './useCorrect';

interface CardMenuProps {
  readonly contest: Contest;
  readonly place: CardRef;
  /** Asks which boxes a lost slip held. */
  readonly onPickLostBoxes: () => void;
  readonly onClose: () => void;
}

/** What can be done with a saved card, or about a missing one. */
export function CardMenu({ contest, place, onPickLostBoxes, onClose }: CardMenuProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const correct = useCorrect();
  const card = cardAt(contest, place);
  const isKeyed = card?.averaged === false;
  // Giving a card up for lost is a ruling of a kind, and another phone may hold it.
  const average = leads(contest) ? averageOf(entryOf(contest, place), rulesOf(contest, place)) : null;
  const tray = slipHolding(contest, place).teamIds;
  const awaited = card || !leads(contest) ? [] : awaitedFromSlip(contest, place).map(({ teamId }) => teamId);
  const lost = tray.filter((teamId) => awaited.includes(teamId));

  const items: (MenuItem | false)[] = [
    {
      icon: 'edit',
      title: isKeyed ? 'Edit card' : 'Key this card',
      onPress: () => navigation.navigate('Keying', place),
    },
    !card &&
      average !== null && {
        icon: 'functions',
        title: 'Lost card',
        detail: `Fill it with the other cards' average: ${Object.values(average).join(', ')}`,
        onPress: () => attempt(() => averageLostCards(place, [place.teamId])),
      },
    lost.length > 1 && {
      icon: 'receipt-long',
      title: 'Lost slip',
      detail: `Fill this seat with averages on boxes ${boxNumbers(contest, lost)}`,
      onPress: () => attempt(() => averageLostCards(place, lost)),
    },
    awaited.length > Math.min(Math.max(lost.length, 1), BOXES_PER_TABLE) && {
      icon: 'checklist',
      title: 'Choose the lost slip’s boxes',
      detail: 'Where this table took more than one tray',
      onPress: onPickLostBoxes,
    },
    isKeyed && {
      icon: 'swap-horiz',
      title: 'Move or swap card',
      detail: 'To another box, seat or category',
      onPress: () => navigation.navigate('Move', { scope: 'card', from: place }),
    },
    isKeyed &&
      slipTeams(contest, place.categoryId, place.judgeId).length > 1 && {
        icon: 'receipt-long',
        title: 'Move or swap slip',
        detail: `This judge's cards on ${tray.length === 1 ? 'box' : 'boxes'} ${boxNumbers(contest, tray)}`,
        onPress: () => navigation.navigate('Move', { scope: 'slip', from: place }),
      },
    card !== undefined && {
      icon: 'delete-outline',
      color: 'error',
      title: 'Delete card',
      onPress: () => correct('Card deleted', (current) => deleteCard(current, place)),
    },
  ];
  return <MenuSheet title={describeCard(contest, place)} items={items} onClose={onClose} />;
}
