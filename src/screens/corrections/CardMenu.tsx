import { useNavigation } from '@react-navigation/native';

import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { deleteCard, fillLostCard } from '../../contest/cardEdits';
import { cardAt, describeCard, entryOf } from '../../contest/entries';
import { categoryOf, teamOf } from '../../contest/lookup';
import { averageOf } from '../../contest/lostCard';
import { awaitedFromSlip, fillLostSlip } from '../../contest/lostSlip';
import { slipTeams } from '../../contest/slips';
import type { CardRef, Contest } from '../../contest/types';
import { listOf } from '../../contest/wording';
import { useCorrect } from './useCorrect';

interface CardMenuProps {
  readonly contest: Contest;
  readonly place: CardRef;
  readonly onClose: () => void;
}

/** What can be done with a saved card, or about a missing one. */
export function CardMenu({ contest, place, onClose }: CardMenuProps) {
  const navigation = useNavigation();
  const correct = useCorrect();
  const card = cardAt(contest, place);
  const isKeyed = card?.averaged === false;
  const average = averageOf(entryOf(contest, place), contest.rules);
  const slipLength = slipTeams(contest, place.categoryId, place.judgeId).length;
  const awaited = awaitedFromSlip(contest, place).map(({ teamId }) => teamOf(contest, teamId).turnInNumber);

  const items: (MenuItem | false)[] = [
    {
      icon: 'edit',
      title: isKeyed ? 'Edit card' : 'Key this card',
      onPress: () => navigation.navigate('ScoreEntry', place),
    },
    !card &&
      average !== null && {
        icon: 'functions',
        title: 'Lost card',
        detail: `Fill it with the other cards' average: ${Object.values(average).join(', ')}`,
        onPress: () => correct('Lost card averaged', (current, context) => fillLostCard(current, place, context)),
      },
    !card &&
      awaited.length > 1 && {
        icon: 'receipt-long',
        title: 'Lost slip',
        detail: `Fill this seat with averages on boxes ${listOf(awaited)}`,
        onPress: () => correct('Lost slip averaged', (current, context) => fillLostSlip(current, place, context)),
      },
    isKeyed && {
      icon: 'swap-horiz',
      title: 'Move or swap card',
      detail: 'To another box, seat or category',
      onPress: () => navigation.navigate('Move', { scope: 'card', from: place }),
    },
    isKeyed &&
      slipLength > 1 && {
        icon: 'receipt-long',
        title: 'Move or swap slip',
        detail: `All ${slipLength} of this judge's cards in ${categoryOf(contest, place.categoryId).name}`,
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
