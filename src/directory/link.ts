import { detailsOf } from '../contest/teams/teamDetails';
import type { Contest, ContestTeam } from '../contest/types';
import { createMatcher } from './matching';
import { storedPhone } from './phone';
import { filledFrom, newRecord, recordFor, withRecords } from './records';
import type { Directory, DirectoryTeam } from './types';

/** What a phone calls a team whose name it was never told. */
const UNNAMED = /^Unnamed team( \d+)?$/;

/** A team's id is already taken where this device has merged it with another team of the same contest. */
const freeId = (directory: Directory, id: string): string =>
  recordFor(directory, id) ? freeId(directory, `${id}+`) : id;

/**
 * Merges an imported contest's teams into the directory: by id, else by name and phone.
 * The contest's own copies change only in their link, so no result can. `region` reads phones that are not E.164.
 */
export function linkToDirectory(
  contest: Contest,
  directory: Directory,
  region: string,
): { contest: Contest; directory: Directory } {
  // Two teams of one contest never merge, so each record is claimed once, and ids claim first.
  const owners = new Map<DirectoryTeam, ContestTeam>();
  for (const team of contest.teams) {
    const record = recordFor(directory, team.directoryId);
    if (record && (!owners.has(record) || record.id === team.directoryId)) owners.set(record, team);
  }

  const matcher = createMatcher(directory);
  const links = contest.teams.map((team) => {
    const details = { ...detailsOf(team), phone: storedPhone(team.phone, region) };
    const sameId = recordFor(directory, team.directoryId);
    if (!sameId && contest.crew && UNNAMED.test(team.name)) return { team };
    const match = sameId && owners.get(sameId) === team ? sameId : matcher.find(details, (each) => !owners.has(each));
    if (match) owners.set(match, team);
    const record = match ? filledFrom(match, details) : newRecord(freeId(directory, team.directoryId), details);
    return { record, team: { ...team, directoryId: record.id, revision: record.revision } };
  });

  const records = links.flatMap(({ record }) => record ?? []);
  return { contest: { ...contest, teams: links.map(({ team }) => team) }, directory: withRecords(directory, records) };
}
