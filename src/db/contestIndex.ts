import { statusOf } from '../contest/progress';
import type { Contest, ContestStatus } from '../contest/types';
import type { KeyValueStore } from './keyValue';
import { ifRoom, type Problem } from './problems';
import { seal, unseal } from './record';

export interface ContestSummary {
  readonly id: string;
  readonly name: string;
  readonly date: string;
  readonly createdAt: string;
  readonly teamCount: number;
  readonly status: ContestStatus;
  /** Set once the contest is known to be unreadable. The other fields are then as last seen. */
  readonly problem?: Problem;
}

export const summaryOf = (contest: Contest): ContestSummary => ({
  id: contest.id,
  name: contest.name,
  date: contest.date,
  createdAt: contest.createdAt,
  teamCount: contest.teams.length,
  status: statusOf(contest),
});

export const rosterOf = ({ teams }: Pick<Contest, 'teams'>): string[] => teams.map(({ directoryId }) => directoryId);

const ROSTER_PREFIX = 'roster.';

export const outdatesIndex = (before: Contest | undefined, after: Contest): boolean =>
  before?.teams !== after.teams || JSON.stringify(summaryOf(before)) !== JSON.stringify(summaryOf(after));

/**
 * Spares the launch from reading any contest. It is only a cache, by store name: an entry is dropped before a
 * write that would outdate it, so it can be missing, and is then rebuilt, but never stale.
 */
export function contestIndex(store: KeyValueStore) {
  function read<Data>(key: string): Data | undefined {
    const record = unseal<Data>(store.get(key));
    return record.state === 'whole' ? record.data : undefined;
  }

  function update(key: string, data: unknown): void {
    const text = seal(data);
    if (store.get(key) !== text) ifRoom(() => store.set(key, text));
  }

  return {
    names: () => store.keys(),
    summary: (name: string) => read<ContestSummary>(name),
    roster: (name: string) => read<string[]>(ROSTER_PREFIX + name),
    put(name: string, contest: Contest): void {
      update(name, summaryOf(contest));
      update(ROSTER_PREFIX + name, rosterOf(contest));
    },
    drop(name: string): void {
      store.remove(ROSTER_PREFIX + name);
      store.remove(name);
    },
  };
}
