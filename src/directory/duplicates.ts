import { fold } from '../text/fold';
import type { DirectoryTeam } from './types';
import type { Usage } from './usage';

export interface DuplicatePair {
  readonly teams: readonly [DirectoryTeam, DirectoryTeam];
  readonly reason: string;
}

/** "The Smoke & Bone BBQ Team" and "Smoke and Bone" come out the same. */
const coreOfName = (name: string) =>
  fold(name).replace(/\b(the|and|bbq|barbecue|barbeque|team)\b|[\s&'".,!-]/g, '') || fold(name);

const CLUES: readonly { reason: string; keyOf: (team: DirectoryTeam) => string }[] = [
  { reason: 'Similar name', keyOf: ({ name }) => coreOfName(name) },
  { reason: 'Same phone', keyOf: ({ phone }) => (/\d/.test(phone) ? phone : '') },
  { reason: 'Same e-mail', keyOf: ({ email }) => (email.includes('@') ? email.toLowerCase() : '') },
];

// Keeps the search linear where thousands of teams carry one organizer's phone.
const MOST_COMPARED = 8;

/** Pairs that may be one team, each team once as the second. Two teams of one contest are never a pair. */
export function findDuplicates(teams: readonly DirectoryTeam[], usage: Usage): DuplicatePair[] {
  const haveMet = (a: DirectoryTeam, b: DirectoryTeam) => usage.get(a)?.some((id) => usage.get(b)?.includes(id));
  const pairs = new Map<DirectoryTeam, DuplicatePair>();
  for (const { reason, keyOf } of CLUES) {
    const seen = new Map<string, DirectoryTeam[]>();
    for (const team of teams) {
      const key = keyOf(team);
      if (key === '') continue;
      const earlier = seen.get(key) ?? [];
      const twin = earlier.find((other) => !haveMet(other, team));
      if (twin && !pairs.has(team)) pairs.set(team, { teams: [twin, team], reason });
      if (earlier.length < MOST_COMPARED) seen.set(key, [...earlier, team]);
    }
  }
  return [...pairs.values()];
}
