import { useState } from 'react';

import { Section } from '../../components/Section';
import { KEYED_ELSEWHERE } from '../../components/wheel/CardTile';
import { emptySeats } from '../../contest/cards/slips';
import type { Finding } from '../../contest/checks/finding';
import { isInConflict } from '../../contest/conflicts/disputed';
import { isHiddenFromHelper } from '../../contest/crew/secondKeying';
import { cardAt, cardFits, entryOf, isAbsent, missingCards, tableOfEntry } from '../../contest/entries';
import { describeSeat } from '../../contest/judges/seating';
import { judgeOf, rulesOf } from '../../contest/lookup';
import type { Card, CardRef, Contest, Entry, EntryRef, Judge, RuleSet } from '../../contest/types';
import { ShortTable } from '../keying/ShortTable';
import { CardMenu } from './CardMenu';
import { LostSlipSheet } from './LostSlipSheet';
import { type Tile, TileGrid } from './TileGrid';

const VERIFICATION = { no: '', ok: 'verified', corrected: 'corrected' };

function stateOf(card: Card, entry: Entry, rules: RuleSet): string {
  if (!cardFits(card, rules) || isAbsent(entry)) return 'not counting';
  return card.averaged ? 'averaged' : VERIFICATION[card.verified];
}

interface BoxCardsProps {
  readonly contest: Contest;
  readonly box: EntryRef;
  readonly warnings: readonly Finding[];
}

export function BoxCards({ contest, box, warnings }: BoxCardsProps) {
  const [chosen, setChosen] = useState<CardRef | null>(null);
  const [lost, setLost] = useState<CardRef | null>(null);
  const rules = rulesOf(contest, box);
  const entry = entryOf(contest, box);
  if (entry.cards.length === 0) return null;

  const table = tableOfEntry(contest, box);
  const empty = emptySeats(contest, box).filter(({ id }) => !isInConflict(contest, { ...box, judgeId: id }));
  const judges = [...entry.cards.map(({ judgeId }) => judgeOf(contest, judgeId)), ...empty];
  // Where the category takes fewer judges than the table seats, no one seat's card is missing.
  const vacancy = empty.length > missingCards(entry, rules) ? 'no card' : 'missing';
  const tileOf = (judge: Judge): Tile => {
    const card = cardAt(contest, { ...box, judgeId: judge.id });
    const seat = judge.table === table ? `Seat ${judge.seat}` : describeSeat(judge);
    return {
      title: [seat, card ? stateOf(card, entry, rules) : vacancy].filter(Boolean).join(' · '),
      values: card?.values ?? {},
      mark: warnings.some(({ judgeId }) => judgeId === judge.id) ? 'warning' : undefined,
      ...(isHiddenFromHelper(contest, { ...box, judgeId: judge.id }) && KEYED_ELSEWHERE),
      onPress: contest.finalized ? undefined : () => setChosen({ ...box, judgeId: judge.id }),
    };
  };
  return (
    <Section title={contest.finalized ? 'Cards' : 'Tap a card to edit, move or delete it'}>
      <TileGrid rules={rules} tiles={judges.sort((a, b) => a.seat - b.seat).map(tileOf)} />
      {missingCards(entry, rules) > 0 && <ShortTable contest={contest} categoryId={box.categoryId} table={table} />}
      {chosen && (
        <CardMenu
          contest={contest}
          place={chosen}
          onPickLostBoxes={() => setLost(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
      {lost && <LostSlipSheet contest={contest} place={lost} onClose={() => setLost(null)} />}
    </Section>
  );
}
