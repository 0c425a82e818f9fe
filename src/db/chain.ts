import { z } from 'zod';

import type { Outcome } from './problems';
import { isNewer, setAside, unseal, type WholeRecord } from './record';
import type { Shelf } from './shelf';
import type { KeyValueStore } from './storage';

// A chain is one snapshot and the numbered patches that follow it without a gap.

export const SNAPSHOT_KEY = 'snapshot';
const PATCH_PREFIX = 'patch.';

export const patchKey = (revision: number): string => `${PATCH_PREFIX}${revision}`;

export const patchRevisions = (store: KeyValueStore): number[] =>
  store.keys().flatMap((key) => (key.startsWith(PATCH_PREFIX) ? [Number(key.slice(PATCH_PREFIX.length))] : []));

const snapshotSchema = z.object({
  /** The last change that it includes. */
  revision: z.int().nonnegative(),
  value: z.unknown(),
});

type Snapshot = z.output<typeof snapshotSchema>;

export interface Chain {
  readonly snapshot: WholeRecord<Snapshot> | undefined;
  readonly patches: readonly WholeRecord[];
  readonly revision: number;
  /** The text of each record that only the copy has whole, by key. */
  readonly borrowed: ReadonlyMap<string, string>;
  /** The keys of records that are damaged in both places, or that follow a gap. */
  readonly strays: readonly string[];
  /** The keys that the copy lacks. */
  readonly uncopied: readonly string[];
}

function latestSnapshot(texts: readonly (string | undefined)[]) {
  const whole = [...new Set(texts)]
    .map((text) => unseal(text, snapshotSchema))
    .filter((record) => record.state === 'whole');
  return whole.sort((a, b) => b.data.revision - a.data.revision)[0];
}

/** The longest chain that the main store and its copy hold between them. It writes nothing. */
export function readChain({ main, copy }: Shelf): Chain | 'newer' {
  const snapshots = [main.get(SNAPSHOT_KEY), copy.get(SNAPSHOT_KEY)];
  if (snapshots.some(isNewer)) return 'newer';
  const snapshot = latestSnapshot(snapshots);
  const copied = new Set(patchRevisions(copy));
  const patches: WholeRecord[] = [];
  const borrowed = new Map<string, string>();
  const uncopied = snapshot && snapshot.text !== snapshots[1] ? [SNAPSHOT_KEY] : [];
  if (snapshot && snapshot.text !== snapshots[0]) borrowed.set(SNAPSHOT_KEY, snapshot.text);

  let revision = snapshot?.data.revision ?? 0;
  while (snapshot) {
    const key = patchKey(revision + 1);
    const own = unseal(main.get(key));
    const patch = own.state === 'absent' || own.state === 'damaged' ? unseal(copy.get(key)) : own;
    if (patch.state === 'newer') return 'newer';
    if (patch.state !== 'whole') break;
    patches.push(patch);
    revision += 1;
    if (patch !== own) borrowed.set(key, patch.text);
    if (!copied.has(revision)) uncopied.push(key);
  }

  const strays = [...new Set([...patchRevisions(main), ...copied])].filter((each) => each > revision).map(patchKey);
  if (!snapshot && snapshots.some((text) => text !== undefined)) strays.push(SNAPSHOT_KEY);
  return { snapshot, patches, revision, borrowed, strays, uncopied };
}

export function outcomeOf({ snapshot, borrowed, strays }: Chain): Outcome | undefined {
  // Patches with no snapshot at all are what an interrupted deletion leaves.
  if (!snapshot) return strays.includes(SNAPSHOT_KEY) ? 'damaged' : undefined;
  if (strays.length > 0) return 'shortened';
  return borrowed.size > 0 ? 'restored' : undefined;
}

/** Makes the main store hold the chain and nothing beyond it. Safe to interrupt and to repeat. */
export function mend({ main, copy, aside }: Shelf, { borrowed, strays }: Chain): void {
  for (const key of [...borrowed.keys(), ...strays]) setAside(aside, key, main.get(key));
  for (const [key, text] of borrowed) main.set(key, text);
  for (const key of strays) {
    setAside(aside, key, copy.get(key));
    copy.remove(key);
    main.remove(key);
  }
}
