import { findLookalikes, type Lookalike } from './lookalikes';
import { withRecords } from './records';
import type { Directory, DirectoryTeam } from './types';
import { sharedContests, type Usage } from './usage';

export type Pair = readonly [DirectoryTeam, DirectoryTeam];

export interface DuplicatePair {
  /** The one that came into the directory first, then the other. */
  readonly teams: Pair;
  readonly reason: string;
}

export const rulesOut = ({ distinctFrom = [] }: DirectoryTeam, other: DirectoryTeam) =>
  distinctFrom.some((id) => id === other.id || other.formerIds.includes(id));

export const markedDistinct = (record: DirectoryTeam, otherId: string): DirectoryTeam => ({
  ...record,
  distinctFrom: [...(record.distinctFrom ?? []), otherId],
});

export const withPairDismissed = (directory: Directory, [a, b]: Pair): Directory =>
  withRecords(directory, [markedDistinct(a, b.id), markedDistinct(b, a.id)]);

/**
 * Pairs that may be one team, each team once as the second. Two teams of one contest are a pair only by their names,
 * and only unless both were scored in it.
 */
export function findDuplicates(teams: Directory, usage: Usage, bothScored: (pair: Pair) => boolean): DuplicatePair[] {
  const lookalikesOf = findLookalikes(teams, (team) => team);
  const earlier = new Set<DirectoryTeam>();
  return teams.flatMap((team) => {
    const mayBeIt = ({ item: other, clue }: Lookalike<DirectoryTeam>) =>
      earlier.has(other) &&
      !rulesOut(team, other) &&
      !rulesOut(other, team) &&
      (sharedContests(usage, other, team).length === 0 || (clue.isName === true && !bothScored([other, team])));
    const twin = lookalikesOf(team).find(mayBeIt);
    earlier.add(team);
    return twin ? [{ teams: [twin.item, team] as const, reason: twin.clue.reason }] : [];
  });
}
