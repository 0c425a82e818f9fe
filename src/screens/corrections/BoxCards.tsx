import { useState } from 'react';

import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import type { Finding } from '../../contest/checks/finding';
import { emptySeats } from '../../contest/emptySeats';
import { cardAt, cardFits, entryOf, isNoTurnIn, missingCards, tableOfEntry } from '../../contest/entries';
import { judgeOf } from '../../contest/lookup';
import { describeSeat } from '../../contest/seating';
import type { Card, Contest, Entry, EntryRef, Judge, RuleSet } from '../../contest/types';
import { CardMenu } from './CardMenu';
import { type Tile, TileGrid } from './TileGrid';

const VERIFICATION = { no: '', ok: 'verified', corrected: 'corrected' };

function stateOf(card: Card | undefined, entry: Entry, rules: RuleSet): string {
  if (!card) return 'missing';
  if (!cardFits(card, rules) || isNoTurnIn(entry)) return 'not counting';
  return card.averaged ? 'averaged' : VERIFICATION[card.verified];
}

interface BoxCardsProps {
  readonly contest: Contest;
  readonly box: EntryRef;
  readonly warnings: readonly Finding[];
}

export function BoxCards({ contest, box, warnings }: BoxCardsProps) {
  const [chosen, setChosen] = useState<Judge | null>(null);
  const { rules } = contest;
  const entry = entryOf(contest, box);
  if (entry.cards.length === 0) return null;

  const table = tableOfEntry(contest, box);
  const judges = [...entry.cards.map(({ judgeId }) => judgeOf(contest, judgeId)), ...emptySeats(contest, box)];
  const isShortOfJudges = missingCards(entry, rules) > 0 && judges.length < rules.judgesPerEntry;
  const tileOf = (judge: Judge): Tile => {
    const card = cardAt(contest, { ...box, judgeId: judge.id });
    const seat = judge.table === table ? `Seat ${judge.seat}` : describeSeat(judge);
    return {
      title: [seat, stateOf(card, entry, rules)].filter(Boolean).join(' · '),
      values: card?.values ?? {},
      mark: warnings.some(({ judgeId }) => judgeId === judge.id) ? 'warning' : undefined,
      onPress: () => setChosen(judge),
    };
  };
  return (
    <Section title="Tap a card to edit, move or delete it">
      <TileGrid rules={rules} tiles={judges.sort((a, b) => a.seat - b.seat).map(tileOf)} />
      {isShortOfJudges && (
        <Note tone="warning">{`Table ${table} has an empty seat. Add its judge on the Judges tab to key or average that card.`}</Note>
      )}
      {chosen && <CardMenu contest={contest} place={{ ...box, judgeId: chosen.id }} onClose={() => setChosen(null)} />}
    </Section>
  );
}
