import type { Contest, ContestTeam } from '../../../contest/types';
import { createSameTeamIndex, hasContact } from '../../likeness';
import { newRecord, recordFor } from '../../records';
import type { Directory, DirectoryTeam } from '../../types';
import type { ListRow } from '../types';
import type { RowGroup } from './rowGroups';

interface KnownTeams {
  /** Among doubles, the one in the contest matches first, and a hidden one last. */
  readonly records: Directory;
  readonly entered: ReadonlyMap<DirectoryTeam, ContestTeam>;
}

/** A team of the contest that the directory lacks, as the sample's do, gets a record here that is never stored. */
export function knownTeams(directory: Directory, contest?: Contest): KnownTeams {
  const entered = new Map<DirectoryTeam, ContestTeam>();
  for (const team of contest?.teams ?? []) {
    const record = recordFor(directory, team.directoryId) ?? newRecord(team.directoryId, team);
    if (!entered.has(record)) entered.set(record, team);
  }
  const shown = directory.filter(({ hidden }) => !hidden);
  return { records: [...new Set([...entered.keys(), ...shown, ...directory])], entered };
}

/**
 * Gives each record to the group that agrees with it most, whatever the order of the rows. Another group that would
 * match it has only the name in common with that one, so it is asked about.
 */
function matchRecords(groups: readonly RowGroup[], records: Directory): Map<RowGroup, DirectoryTeam> {
  const matches = new Map<RowGroup, DirectoryTeam>();
  const claimed = new Set<DirectoryTeam>();
  const unclaimed = createSameTeamIndex<DirectoryTeam>((record) => claimed.has(record));
  for (const record of records) unclaimed.add(record, record);

  const ways: ((group: RowGroup) => DirectoryTeam | undefined)[] = [
    ({ id }) => (id ? recordFor(records, id) : undefined),
    ({ details }) => (hasContact(details) ? unclaimed.findEqual(details) : undefined),
    ...[3, 2, 1].map((agreement) => (group: RowGroup) => unclaimed.findAt(group.details, agreement)),
    // The directory may know only the phone that a later row corrected.
    ({ rows }) => rows.map(({ details }) => unclaimed.findAt(details, 1)).find(Boolean),
    ({ details }) => unclaimed.findAt(details, 0),
  ];
  for (const find of ways) {
    for (const group of groups) {
      const record = group.answer === undefined && !matches.has(group) && find(group);
      if (!record) continue;
      claimed.add(record);
      matches.set(group, record);
    }
  }
  return matches;
}

/** The rows that are stored as one team, in order, and the record that they are stored in unless it is new. */
export interface ListedTeam {
  readonly first: ListRow;
  readonly repeats: ListRow[];
  readonly record?: DirectoryTeam;
  readonly id?: string;
}

export function matchTeams(groups: readonly RowGroup[], records: Directory): ListedTeam[] {
  const matches = matchRecords(groups, records);
  const teams = new Set<ListedTeam>();
  const byMatch = new Map<string | number, ListedTeam>();
  for (const group of groups) {
    const { rows, id, answer } = group;
    const record = typeof answer === 'string' ? recordFor(records, answer) : matches.get(group);
    const earlier = byMatch.get(record?.id ?? answer ?? '');
    // A known id that the user said is another team stays with its record.
    const ownId = id && !recordFor(records, id) ? id : undefined;
    const team = earlier ?? { first: rows[0] as ListRow, repeats: [], record, id: ownId };
    teams.add(team);
    if (record) byMatch.set(record.id, team);
    for (const row of rows) {
      if (row !== team.first) team.repeats.push(row);
      byMatch.set(row.line, team);
    }
  }
  for (const { repeats } of teams) repeats.sort((a, b) => a.line - b.line);
  return [...teams];
}
