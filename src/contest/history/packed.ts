import { z } from 'zod';

import { itemAt } from '../../base/lists';
import { isSameBox } from '../entries';
import { idField, instantField } from '../fields';
import { rareChangeSchema } from './schema';
import type { CardFact, Change, EntryChange, VerificationFact } from './types';

// Changes as they are stored and sent. A browser holds about 5 MB, and 600 teams make 29,000 of them.

/** An id or a key that recurs, by its position in `words`. */
const word = z.int();
/** Milliseconds since the time before it, or the text where that would not give it back. */
const time = z.union([z.int(), instantField]);
/** Another change: how many rows above, or its id where it is not among these. */
const reference = z.union([z.int(), idField]);
const flags = z.int();
const head = [idField, flags, time, word, word, z.array(reference)] as const;

export const rowSchema = z.union([
  // Then the card's id, its judge, its criteria and their values, and when it was first keyed if that was earlier.
  z.tuple([...head, idField, word, word, z.array(z.number()).nullable(), instantField.optional()]),
  // Then the change that was verified.
  z.tuple([...head, reference]),
  // The usual verification: of a change so many rows above, and so of that change's entry.
  z.tuple([idField, flags, time, z.int()]),
  rareChangeSchema,
]);

type RareChange = Exclude<Change, CardFact | VerificationFact>;
type PackedRow = Extract<z.output<typeof rowSchema>, unknown[]>;

export interface PackedChanges {
  readonly words: readonly string[];
  readonly rows: readonly (PackedRow | RareChange)[];
}

const BITS = { inherited: 1, unsaved: 2, averaged: 4, surplus: 8, guest: 16, corrected: 32 };

type Flags = Partial<Record<keyof typeof BITS, boolean>>;

const flagsFrom = (set: Flags): number =>
  Object.entries(BITS).reduce((sum, [name, bit]) => (set[name as keyof Flags] ? sum + bit : sum), 0);

export function packChanges(changes: readonly Change[]): PackedChanges {
  const words = new Map<string, number>();
  const rowsById = new Map<string, number>();
  let clock = 0;
  const wordFor = (text: string) => words.get(text) ?? words.set(text, words.size).size - 1;
  const referenceTo = (id: string) => (rowsById.has(id) ? rowsById.size - (rowsById.get(id) ?? 0) : id);

  function headOf({ id, at, inherited, categoryId, teamId, replaces }: EntryChange, set: Flags) {
    const instant = new Date(at);
    const when = instant.toJSON() === at ? instant.getTime() - clock : at;
    if (typeof when === 'number') clock += when;
    const bits = flagsFrom({ ...set, inherited });
    return [id, bits, when, wordFor(categoryId), wordFor(teamId), replaces.map(referenceTo)] as const;
  }

  function rowOf(change: Change): PackedRow | RareChange {
    if (change.kind === 'verification') {
      const head = headOf(change, { corrected: change.outcome === 'corrected' });
      const checked = referenceTo(change.checked);
      const target = changes[rowsById.get(change.checked) ?? -1];
      const isUsual = target?.kind === 'card' && isSameBox(target, change) && change.replaces.length === 0;
      return isUsual && typeof checked === 'number' ? [head[0], head[1], head[2], checked] : [...head, checked];
    }
    if (change.kind !== 'card') return change;
    const { cardId, judgeId, values, enteredAt, saved, averaged, surplus, guest } = change;
    const row = [
      ...headOf(change, { unsaved: !saved, averaged, surplus, guest }),
      ...([
        cardId,
        wordFor(judgeId),
        wordFor(JSON.stringify(Object.keys(values ?? {}))),
        values && Object.values(values),
      ] as const),
    ] as const;
    return enteredAt === change.at ? [...row] : [...row, enteredAt];
  }

  const rows = changes.map((change, position) => {
    const row = rowOf(change);
    rowsById.set(change.id, position);
    return row;
  });
  return { words: [...words.keys()], rows };
}

/** Throws where a row refers to nothing. */
export function unpackChanges({ words, rows }: PackedChanges): Change[] {
  const changes: Change[] = [];
  let clock = 0;
  const wordAt = (position: number) => itemAt(words, position);
  const keyLists: string[][] = [];
  const keysAt = (position: number) => (keyLists[position] ??= z.array(z.string()).parse(JSON.parse(wordAt(position))));
  const idOf = (target: string | number) =>
    typeof target === 'string' ? target : itemAt(changes, changes.length - target).id;

  function changeOf(row: PackedRow): Change {
    const [id, bits, when] = row;
    const has = (flag: keyof Flags) => (bits & BITS[flag]) !== 0;
    const at = typeof when === 'string' ? when : new Date((clock += when)).toISOString();
    const outcome = has('corrected') ? 'corrected' : 'ok';
    const basics = { id, at, ...(has('inherited') && { inherited: true }) };
    if (row.length === 4) {
      const card = itemAt(changes, changes.length - row[3]);
      if (card.kind !== 'card') throw new Error('It verifies something that is no card.');
      const { categoryId, teamId } = card;
      return { ...basics, replaces: [], categoryId, teamId, kind: 'verification', checked: card.id, outcome };
    }
    const stamp = { ...basics, categoryId: wordAt(row[3]), teamId: wordAt(row[4]), replaces: row[5].map(idOf) };
    if (row.length === 7) return { ...stamp, kind: 'verification', checked: idOf(row[6]), outcome };
    const [, , , , , , cardId, judge, keys, scores, enteredAt = at] = row;
    const values = scores && Object.fromEntries(keysAt(keys).map((key, index) => [key, itemAt(scores, index)]));
    const state = { saved: !has('unsaved'), averaged: has('averaged'), surplus: has('surplus'), guest: has('guest') };
    return { ...stamp, kind: 'card', cardId, judgeId: wordAt(judge), values, enteredAt, ...state };
  }

  for (const row of rows) changes.push(Array.isArray(row) ? changeOf(row) : row);
  return changes;
}
