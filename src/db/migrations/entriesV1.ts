import { itemAt } from '../../base/lists';
import type { Card, Entry, EntryRef, Ruling, Verification } from '../../contest/types';

// How version 1 stored entries. Repeated ids, keys and times are held once, and named by position.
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

export function unpackEntries({ words, entries }: PackedEntries, entryBefore: (ref: EntryRef) => Entry) {
  const keyLists: string[][] = [];
  const unpackCard = ([id, judge, keys, values, verified, enteredAt, flags]: PackedCard): Card => ({
    id,
    judgeId: itemAt(words, judge),
    values: Object.fromEntries(
      (keyLists[keys] ??= JSON.parse(itemAt(words, keys)) as string[]).map((key, index) => [
        key,
        itemAt(values, index),
      ]),
    ),
    saved: !(flags & UNSAVED),
    verified: itemAt(words, verified) as Verification,
    enteredAt: itemAt(words, enteredAt),
    averaged: Boolean(flags & AVERAGED),
    surplus: Boolean(flags & SURPLUS),
    guest: false,
  });
  return entries.map(([category, team, cards, first, checked, ...others]) => {
    const ref = { categoryId: itemAt(words, category), teamId: itemAt(words, team) };
    const unpacked = cards.map((card) =>
      typeof card === 'number' ? itemAt(entryBefore(ref).cards, card) : unpackCard(card),
    );
    return { ...ref, entry: { cards: unpacked, rulings: first ? [first, ...others] : [], checked } };
  });
}
