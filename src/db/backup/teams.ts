import { teamOf } from '../../contest/lookup';
import { detailsOf } from '../../contest/teams/teamDetails';
import type { Contest, TeamDetails } from '../../contest/types';
import { markedDistinct, rulesOut } from '../../directory/duplicates';
import { createMatcher } from '../../directory/matching';
import { catchUp } from '../../directory/newerDetails';
import { recordFor } from '../../directory/records';
import type { Directory, DirectoryTeam } from '../../directory/types';
import type { Backup } from './file';
import { sameData } from './sameness';

/** A team on this device, and the details that the backup has in place of its own. */
export interface Difference {
  readonly record: DirectoryTeam;
  readonly details: Partial<TeamDetails>;
}

export interface TeamComparison {
  /** The backup's teams that this device lacks. */
  readonly added: Directory;
  readonly differences: readonly Difference[];
  /** The id on this device of each of the others. */
  readonly ownIds: ReadonlyMap<DirectoryTeam, string>;
}

function differenceOf(record: DirectoryTeam, theirs: DirectoryTeam): Difference[] {
  const changed = Object.entries(detailsOf(theirs)).filter(
    ([field, value]) => value !== '' && value !== record[field as keyof TeamDetails],
  );
  return changed.length > 0 ? [{ record, details: Object.fromEntries(changed) }] : [];
}

/** Matches as an import does: by id, through any merge on either side, else by name and phone. */
export function compareTeams(backup: Directory, directory: Directory): TeamComparison {
  const matches = new Map<DirectoryTeam, DirectoryTeam>();
  // Where two were merged on this device, only the first to match speaks for the merged team.
  const speakers = new Map<DirectoryTeam, DirectoryTeam>();
  const matcher = createMatcher(directory);
  const ways = [
    ({ id }: DirectoryTeam) => [recordFor(directory, id)].find((record) => record?.id === id),
    ({ id, formerIds }: DirectoryTeam) => [id, ...formerIds].map((each) => recordFor(directory, each)).find(Boolean),
    (theirs: DirectoryTeam) => matcher.find(theirs, (record) => !speakers.has(record)),
  ];
  for (const find of ways) {
    for (const theirs of backup) {
      const record = matches.has(theirs) ? undefined : find(theirs);
      if (record) matches.set(theirs, record);
      if (record && !speakers.has(record)) speakers.set(record, theirs);
    }
  }
  return {
    added: backup.filter((theirs) => !matches.has(theirs)),
    differences: [...speakers].flatMap(([record, theirs]) => differenceOf(record, theirs)),
    ownIds: new Map([...matches].map(([theirs, { id }]) => [theirs, id])),
  };
}

/** The records of this device, once the added ones are in it, that lack a "Not the same" which the backup has. */
export function withMarksRestored(backup: Directory, { ownIds }: TeamComparison, directory: Directory): Directory {
  const ownOf = (theirs?: DirectoryTeam) => theirs && recordFor(directory, ownIds.get(theirs) ?? theirs.id);
  const marked = new Map<string, DirectoryTeam>();
  for (const theirs of backup) {
    for (const id of theirs.distinctFrom ?? []) {
      const [own, other] = [ownOf(theirs), ownOf(recordFor(backup, id))];
      if (!own || !other || own === other || rulesOut(own, other) || rulesOut(other, own)) continue;
      marked.set(own.id, markedDistinct(marked.get(own.id) ?? own, other.id));
    }
  }
  return [...marked.values()];
}

/**
 * A link holds where the record is the backup's own. Any other record counts its revisions apart, so the team first
 * takes the edits that were waiting for it in the backup, and its link then starts afresh.
 */
export function relinked(contest: Contest, backup: Backup, { ownIds }: TeamComparison, directory: Directory): Contest {
  const caughtUp = catchUp(contest, backup.directory, backup.createdAt);
  const teams = contest.teams.map((team) => {
    const theirs = recordFor(backup.directory, team.directoryId);
    const own = theirs && recordFor(directory, ownIds.get(theirs) ?? theirs.id);
    if (!own || sameData({ ...own, distinctFrom: [] }, { ...theirs, distinctFrom: [] })) return team;
    const { declinedRevision, ...copy } = teamOf(caughtUp, team.id);
    return { ...copy, directoryId: own.id, revision: own.revision };
  });
  return { ...contest, teams };
}
