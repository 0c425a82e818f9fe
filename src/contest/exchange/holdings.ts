import { hashOf } from '../../base/hash';
import { groupedBy } from '../../base/lists';
import { remember } from '../../base/remember';
import { signatureOf } from '../crew/crew';
import type { Change } from '../history/types';
import type { Contest } from '../types';

/** For each phone that made changes: its id, how many of them are held, and a sum of their ids in any order. */
export type Holdings = readonly (readonly [phoneId: string, count: number, sum: number])[];

const byPhone = remember((changes: readonly Change[]) => groupedBy(changes, (change) => change.by ?? ''));

const checksumOf = (changes: readonly Change[]) => changes.reduce((sum, { id }) => (sum + hashOf(id)) >>> 0, 0);

export const holdingsOf = ({ changes }: Contest): Holdings =>
  [...byPhone(changes)].map(([phoneId, made]) => [phoneId, made.length, checksumOf(made)]);

/**
 * The changes that a phone with these holdings may lack. Each phone's changes travel in the order that it made them,
 * so a count says which are held. Where the sum shows otherwise, as after a restore, they all go again.
 */
export function changesMissingFrom(held: Holdings, contest: Contest): Change[] {
  const [{ changes }, own] = [contest, signatureOf(contest)];
  const missing = [...byPhone(changes)].flatMap(([phoneId, made]) => {
    const [, count = 0, sum = 0] = held.find(([id]) => id === phoneId) ?? [];
    if (count > made.length) return phoneId === own ? made : [];
    return checksumOf(made.slice(0, count)) === sum ? made.slice(count) : made;
  });
  const wanted = new Set(missing);
  return changes.filter((change) => wanted.has(change));
}

/** Whether these holdings have changes that the contest still lacks. */
export const holdsMoreThan = (held: Holdings, { changes }: Contest): boolean =>
  held.some(([phoneId, count]) => count > (byPhone(changes).get(phoneId)?.length ?? 0));
