import { Section } from '../../components/Section';
import { KEYED_ELSEWHERE } from '../../components/wheel/CardTile';
import { cardsInScope, type Move } from '../../contest/cards/cardMoves';
import { isHiddenFromHelper } from '../../contest/crew/secondKeying';
import { cardAt, describeBox } from '../../contest/entries';
import { describeSeat } from '../../contest/judges/seating';
import { categoryOf, judgeOf, rulesOf, teamOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';
import { TileGrid } from './TileGrid';

interface MovingCardsProps {
  readonly contest: Contest;
  readonly move: Move;
  readonly side: CardRef;
  readonly verb: string;
}

/** One side of a move, to read against the paper before anything changes. */
export function MovingCards({ contest, move, side, verb }: MovingCardsProps) {
  const seatOf = ({ judgeId }: CardRef) => describeSeat(judgeOf(contest, judgeId));
  const isSlip = move.scope === 'slip';
  const source = isSlip
    ? `${categoryOf(contest, side.categoryId).name}, ${seatOf(side).toLowerCase()}`
    : describeBox(contest, side);
  const tiles = cardsInScope(contest, move, side).map((card) => ({
    title: isSlip ? `Box ${teamOf(contest, card.teamId).turnInNumber}` : seatOf(card),
    values: cardAt(contest, card)?.values ?? {},
    ...(isHiddenFromHelper(contest, card) && KEYED_ELSEWHERE),
  }));
  return (
    <Section title={`${verb} ${source}`}>
      <TileGrid rules={rulesOf(contest, side)} tiles={tiles} />
    </Section>
  );
}
