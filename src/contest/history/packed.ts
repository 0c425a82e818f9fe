import { z } from 'zod';

import { itemAt } from '../../base/lists';
import { isSameBox } from '../entries';
import { idField, instantField } from '../fields';
import { rareChangeSchema } from './schema';
import type { CardFact, Change, EntryChange, Fact, VerificationFact } from './types';

// Changes as they are stored and sent. A browser holds about 5 MB, and 600 teams make 29,000 of them.

/** An id or a key that recurs, by its position in `words`. */
const word = z.int();
/** Milliseconds since the time before it, or the text where that would not give it back. */
const time = z.union([z.int(), instantField]);
/** Another change: how many rows above, or its id where it is not among these. */
const reference = z.union([z.int(), idField]);
/** Bits, and above them the position in `words` of the phone that made the change, from 1. */
const flags = z.int();
const head = [idField, flags, time, word, word, z.array(reference)] as const;

export const rowSchema = z.union([
  // The usual verification: of the card so many rows above, and so of that card's entry.
  z.tuple([idField, flags, time, z.int()]),
  // A card: its id, its judge, its criteria and their values, when it was first keyed if that was earlier, and the
  // number and criteria that it was keyed under.
  z.tuple([
    ...head,
    idField,
    word,
    word,
    z.array(z.number()).nullable(),
    instantField.nullish(),
    z.int().optional(),
    word.optional(),
  ]),
  // Any other verification.
  z.tuple([...head, reference]),
  rareChangeSchema,
]);

type RareChange = Exclude<Change, CardFact | VerificationFact>;
type PackedRow = Extract<z.output<typeof rowSchema>, unknown[]>;

export interface PackedChanges {
  readonly words: readonly string[];
  readonly rows: readonly (PackedRow | RareChange)[];
}

const [INHERITED, UNSAVED, AVERAGED, SURPLUS, GUEST, CORRECTED, PHONE] = [1, 2, 4, 8, 16, 32, 64];

const flag = (bit: number, isSet = false) => (isSet ? bit : 0);

export function packChanges(changes: readonly Change[]): PackedChanges {
  const words = new Map<string, number>();
  const positions = new Map<string, number>();
  let last = { at: '', time: 0 };
  const wordFor = (text: string) => words.get(text) ?? words.set(text, words.size).size - 1;
  const referenceTo = (id: string) => (positions.has(id) ? positions.size - (positions.get(id) ?? 0) : id);

  function timeOf({ at }: Change): number | string {
    if (at === last.at) return 0;
    const [before, instant] = [last.time, new Date(at)];
    if (instant.toJSON() !== at) return at;
    last = { at, time: instant.getTime() };
    return last.time - before;
  }

  const stampBits = ({ inherited, by }: Change) => flag(INHERITED, inherited) + (by ? PHONE * (wordFor(by) + 1) : 0);

  function headOf(change: EntryChange, bits: number) {
    const { id, categoryId, teamId, replaces } = change;
    return [id, bits, timeOf(change), wordFor(categoryId), wordFor(teamId), replaces.map(referenceTo)] as const;
  }

  function verificationRow(change: EntryChange & VerificationFact): PackedRow {
    const bits = stampBits(change) + flag(CORRECTED, change.outcome === 'corrected');
    const checked = referenceTo(change.checked);
    const card = changes[positions.get(change.checked) ?? -1];
    const isUsual = card?.kind === 'card' && isSameBox(card, change) && change.replaces.length === 0;
    return isUsual && typeof checked === 'number'
      ? [change.id, bits, timeOf(change), checked]
      : [...headOf(change, bits), checked];
  }

  function cardRow(change: EntryChange & CardFact): PackedRow {
    const { under, cardId, judgeId, values, enteredAt, saved, averaged, surplus, guest } = change;
    const state = flag(UNSAVED, !saved) + flag(AVERAGED, averaged) + flag(SURPLUS, surplus) + flag(GUEST, guest);
    const head = headOf(change, stampBits(change) + state);
    const keys = wordFor(JSON.stringify(Object.keys(values ?? {})));
    const card = [cardId, wordFor(judgeId), keys, values && Object.values(values)] as const;
    const earlier = enteredAt === change.at ? null : enteredAt;
    if (under) return [...head, ...card, earlier, under.turnInNumber, wordFor(under.criteria)];
    return earlier ? [...head, ...card, earlier] : [...head, ...card];
  }

  const rows = changes.map((change, position) => {
    const row =
      change.kind === 'card' ? cardRow(change) : change.kind === 'verification' ? verificationRow(change) : change;
    positions.set(change.id, position);
    return row;
  });
  return { words: [...words.keys()], rows };
}

/** Throws where a row refers to nothing. */
export function unpackChanges({ words, rows }: PackedChanges): Change[] {
  const changes: Change[] = [];
  const keyLists: string[][] = [];
  let last = { at: new Date(0).toISOString(), time: 0 };
  const wordAt = (position: number) => itemAt(words, position);
  const keysAt = (position: number) => (keyLists[position] ??= z.array(z.string()).parse(JSON.parse(wordAt(position))));
  const above = (distance: number) => itemAt(changes, changes.length - distance);
  const idOf = (target: string | number) => (typeof target === 'string' ? target : above(target).id);

  function instantOf(when: number | string): string {
    if (typeof when === 'string') return when;
    if (when !== 0) last = { at: new Date(last.time + when).toISOString(), time: last.time + when };
    return last.at;
  }

  function factOf(row: PackedRow, at: string): Fact {
    const has = (bit: number) => (row[1] & bit) !== 0;
    const outcome = has(CORRECTED) ? 'corrected' : 'ok';
    if (row.length === 4) {
      const card = above(row[3]);
      if (card.kind !== 'card') throw new Error('It verifies something that is no card.');
      return { kind: 'verification', categoryId: card.categoryId, teamId: card.teamId, checked: card.id, outcome };
    }
    const [categoryId, teamId] = [wordAt(row[3]), wordAt(row[4])];
    if (row.length === 7) return { kind: 'verification', categoryId, teamId, checked: idOf(row[6]), outcome };
    const [, , , , , , cardId, judge, keys, scores, enteredAt, turnInNumber, criteria] = row;
    const isUnder = turnInNumber !== undefined && criteria !== undefined;
    return {
      kind: 'card',
      categoryId,
      teamId,
      cardId,
      judgeId: wordAt(judge),
      values: scores && Object.fromEntries(keysAt(keys).map((key, index) => [key, itemAt(scores, index)])),
      enteredAt: enteredAt ?? at,
      saved: !has(UNSAVED),
      averaged: has(AVERAGED),
      surplus: has(SURPLUS),
      guest: has(GUEST),
      ...(isUnder && { under: { turnInNumber, criteria: wordAt(criteria) } }),
    };
  }

  function changeOf(row: PackedRow): Change {
    const stamp = { id: row[0], at: instantOf(row[2]), replaces: row.length === 4 ? [] : row[5].map(idOf) };
    const by = row[1] >= PHONE ? { by: wordAt(Math.floor(row[1] / PHONE) - 1) } : null;
    return Object.assign(factOf(row, stamp.at), stamp, row[1] & INHERITED ? { inherited: true } : null, by);
  }

  for (const row of rows) changes.push(Array.isArray(row) ? changeOf(row) : row);
  return changes;
}
