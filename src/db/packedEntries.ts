import type { EntryDifference } from '../contest/differences';
import type { Card, Entry, EntryRef, Ruling, Verification } from '../contest/types';

// Repeated ids, keys and times are stored once and named by position: a browser holds only about 5 MB.
type Word = number;

const UNSAVED = 1;
const AVERAGED = 2;
const SURPLUS = 4;

type PackedCard = [
  id: string,
  judge: Word,
  keys: Word,
  values: number[],
  verified: Word,
  enteredAt: Word,
  flags: number,
];

/** A card that an edit left alone is stored as its position in the entry before the edit. */
type PackedEntry = [
  category: Word,
  team: Word,
  cards: (PackedCard | number)[],
  firstRuling: Ruling | null,
  checked: readonly string[],
  ...otherRulings: Ruling[],
];

export interface PackedEntries {
  readonly words: readonly string[];
  readonly entries: readonly PackedEntry[];
}

export function packEntries(changes: readonly EntryDifference[]): PackedEntries {
  const positions = new Map<string, Word>();
  const word = (text: string): Word => {
    if (!positions.has(text)) positions.set(text, positions.size);
    return positions.get(text) as Word;
  };
  const packCard = (card: Card): PackedCard => [
    card.id,
    word(card.judgeId),
    word(JSON.stringify(Object.keys(card.values))),
    Object.values(card.values),
    word(card.verified),
    word(card.enteredAt),
    (card.saved ? 0 : UNSAVED) | (card.averaged ? AVERAGED : 0) | (card.surplus ? SURPLUS : 0),
  ];
  const entries = changes.map(({ categoryId, teamId, before, after }): PackedEntry => [
    word(categoryId),
    word(teamId),
    after.cards.map((card) => (before.cards.includes(card) ? before.cards.indexOf(card) : packCard(card))),
    after.rulings[0] ?? null,
    after.checked,
    ...after.rulings.slice(1),
  ]);
  return { words: [...positions.keys()], entries };
}

function at<Item>(items: readonly Item[], position: number): Item {
  const item = items[position];
  if (item === undefined) throw new Error('A stored record refers to something that is missing.');
  return item;
}

export function unpackEntries({ words, entries }: PackedEntries, entryBefore: (ref: EntryRef) => Entry) {
  const keyLists: string[][] = [];
  const unpackCard = ([id, judge, keys, values, verified, enteredAt, flags]: PackedCard): Card => ({
    id,
    judgeId: at(words, judge),
    values: Object.fromEntries(
      (keyLists[keys] ??= JSON.parse(at(words, keys)) as string[]).map((key, index) => [key, at(values, index)]),
    ),
    saved: !(flags & UNSAVED),
    verified: at(words, verified) as Verification,
    enteredAt: at(words, enteredAt),
    averaged: Boolean(flags & AVERAGED),
    surplus: Boolean(flags & SURPLUS),
    guest: false,
  });
  return entries.map(([category, team, cards, first, checked, ...others]) => {
    const ref = { categoryId: at(words, category), teamId: at(words, team) };
    const unpacked = cards.map((card) =>
      typeof card === 'number' ? at(entryBefore(ref).cards, card) : unpackCard(card),
    );
    return { ...ref, entry: { cards: unpacked, rulings: first ? [first, ...others] : [], checked } };
  });
}
