import { z } from 'zod';

import { dateField } from '../contest/fields';
import { statusOf } from '../contest/progress';
import { rosterOf } from '../contest/teams/teamDetails';
import type { Contest, ContestStatus } from '../contest/types';
import { ifRoom, type Problem } from './problems';
import { seal, wholeData } from './record';
import type { KeyValueStore } from './storage';

export interface ContestSummary {
  readonly id: string;
  readonly name: string;
  readonly date: string;
  readonly createdAt: string;
  readonly teamCount: number;
  readonly status: ContestStatus;
  /** Its teams have no names, and so are none of the directory's. */
  readonly isHelperCopy?: boolean;
  /** Set once the contest is known to be unreadable. The other fields are then as last seen. */
  readonly problem?: Problem;
  /** Set while it is under Recently deleted. */
  readonly deletedAt?: string;
}

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  date: dateField,
  createdAt: z.string(),
  teamCount: z.int(),
  status: z.enum(['setup', 'scoring', 'verified', 'final']),
  isHelperCopy: z.boolean().optional(),
  deletedAt: z.iso.datetime().optional(),
}) satisfies z.ZodType<ContestSummary>;

const rosterSchema = z.array(z.string());

export const summaryOf = (contest: Contest): ContestSummary => ({
  id: contest.id,
  name: contest.name,
  date: contest.date,
  createdAt: contest.createdAt,
  teamCount: contest.teams.length,
  status: statusOf(contest),
  ...(contest.isHelperCopy && { isHelperCopy: true }),
});

const ROSTER_PREFIX = 'roster.';

export const outdatesIndex = (before: Contest | undefined, after: Contest): boolean =>
  before?.teams !== after.teams || JSON.stringify(summaryOf(before)) !== JSON.stringify(summaryOf(after));

/**
 * Spares the launch from reading any contest. It is only a cache, by store name: an entry is dropped before a
 * write that would outdate it, so it can be missing, and is then rebuilt, but never stale.
 */
export function contestIndex(store: KeyValueStore) {
  function update(key: string, data: unknown): void {
    const text = seal(data);
    if (store.get(key) !== text) ifRoom(() => store.set(key, text));
  }

  return {
    names: () => store.keys(),
    summary: (name: string) => wholeData(store.get(name), summarySchema),
    roster: (name: string) => wholeData(store.get(ROSTER_PREFIX + name), rosterSchema),
    put(name: string, contest: Contest, deletedAt?: string): void {
      update(name, { ...summaryOf(contest), deletedAt });
      if (!deletedAt) update(ROSTER_PREFIX + name, rosterOf(contest));
    },
    drop(name: string): void {
      store.remove(ROSTER_PREFIX + name);
      store.remove(name);
    },
  };
}

export type ContestIndex = ReturnType<typeof contestIndex>;
