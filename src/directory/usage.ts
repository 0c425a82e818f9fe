import { addToGroup } from '../base/lists';
import { recordFor } from './records';
import type { Directory, DirectoryTeam } from './types';

/** The directory ids of each contest's teams, by contest id. */
type Rosters = ReadonlyMap<string, readonly string[]>;

/** The ids of the contests that use each record. A record that none uses is absent. */
export type Usage = ReadonlyMap<DirectoryTeam, readonly string[]>;

export const recordsFor = (directory: Directory, ids: readonly string[]): Set<DirectoryTeam> =>
  new Set(ids.flatMap((id) => recordFor(directory, id) ?? []));

export function usageOf(directory: Directory, rosters: Rosters): Usage {
  const usage = new Map<DirectoryTeam, string[]>();
  for (const [contestId, ids] of rosters) {
    for (const record of recordsFor(directory, ids)) addToGroup(usage, record, contestId);
  }
  return usage;
}

export const sharedContests = (usage: Usage, a: DirectoryTeam, b: DirectoryTeam): string[] =>
  (usage.get(a) ?? []).filter((id) => usage.get(b)?.includes(id));
