import type { Entrant } from '../../contest/teams/teamEdits';
import type { EditContext } from '../../contest/types';
import { createMatcher } from '../matching';
import { filledFrom, newRecord, withRecords } from '../records';
import type { Directory, DirectoryTeam } from '../types';
import { recordsFor } from '../usage';
import type { ListedTeam, SkippedRow, TeamList } from './teams';

export interface PlannedTeam {
  readonly team: ListedTeam;
  /** Absent for a team that is new to the directory. */
  readonly match?: DirectoryTeam;
}

/** What an import would do. Nothing is written until it is applied. */
export interface ImportPlan {
  /** In the list's order. */
  readonly teams: readonly PlannedTeam[];
  readonly skipped: readonly SkippedRow[];
}

/** `roster` holds the directory ids of the teams already in the contest that the list is for, if it is for one. */
export function planImport(list: TeamList, directory: Directory, roster: readonly string[] = []): ImportPlan {
  const entered = recordsFor(directory, roster);
  // Among duplicates, the one that is in the contest matches first.
  const matcher = createMatcher([...new Set([...entered, ...directory])]);
  const claimed = new Set<DirectoryTeam>();
  const teams: PlannedTeam[] = [];
  const skipped = [...list.skipped];
  for (const team of list.teams) {
    const match = matcher.find(team, (record) => !claimed.has(record));
    if (match) claimed.add(match);
    if (match && entered.has(match))
      skipped.push({ row: team.row, text: team.name, reason: 'Already in this contest' });
    else teams.push({ team, match });
  }
  return { teams, skipped: skipped.sort((a, b) => a.row - b.row) };
}

/** A match has its blanks filled, and comes back if it was hidden. */
export function applyPlan(
  plan: ImportPlan,
  directory: Directory,
  { newId }: EditContext,
): { directory: Directory; entrants: Entrant[] } {
  const records = plan.teams.map(({ team, match }) =>
    match ? { ...filledFrom(match, team), hidden: false } : newRecord(newId(), team),
  );
  const entrants = records.map((record, index) => ({ ...record, wantedNumber: plan.teams[index]?.team.wantedNumber }));
  return { directory: withRecords(directory, records), entrants };
}
