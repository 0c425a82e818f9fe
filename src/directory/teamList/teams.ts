import { Refusal } from '../../base/refusal';
import { nameField } from '../../contest/fields';
import { LIMITS } from '../../contest/limits';
import type { TeamDetails } from '../../contest/types';
import { matchKey } from '../../text/fold';
import { storedDetails } from '../details';
import { couldShareCaptain, createMatcher, fillBlanks } from '../matching';
import type { Column, Mapping } from './columns';
import { columnsOf } from './mapping';
import { excerpt, type SheetRow } from './rows';
import { headingsOf, type ListTable, tooManyTeams } from './table';
import type { ListRow, ReadList } from './types';

export interface ListedTeam extends TeamDetails {
  readonly row: number;
  readonly wantedNumber?: number;
}

export interface SkippedRow {
  readonly row: number;
  /** Enough of the row to know it by. */
  readonly text: string;
  readonly reason: string;
}

export interface TeamList {
  readonly teams: readonly ListedTeam[];
  readonly skipped: readonly SkippedRow[];
}

const noTeamColumn = () =>
  new Refusal('This list has no team column', 'Put the heading "Team" above the team names, and import it again.');

// Blank, or a rule or a code fence drawn in text.
const NO_NAME = /^[\s\-–—=_*:.]*$|^```/;
const TOTAL_LINE = /^((grand |sub)?totals?( teams| entries)?:? ?\d*( teams| entries)?|\d+ (teams|entries))$/i;

const joined = (parts: readonly string[], between: string) => parts.filter(Boolean).join(between);

function teamIn({ number, cells }: SheetRow, mapping: Mapping, region: string): ListedTeam {
  const all = (column: Column) => cells.filter((cell, position) => cell !== '' && mapping[position] === column);
  const first = (column: Column) => all(column)[0] ?? '';
  const stateAndZip = joined([first('state'), first('zip')], ' ');
  const typed = {
    name: first('name'),
    captainName: first('captainName') || joined([first('firstName'), first('lastName')], ' '),
    address: joined([...all('address'), first('city'), stateAndZip, first('country')], ', '),
    phone: first('phone'),
    email: first('email'),
    notes: joined(all('notes'), '\n'),
  };
  const wantedNumber = /^\d{1,9}$/.test(first('turnInNumber')) ? Number(first('turnInNumber')) : undefined;
  return { ...storedDetails(typed, region), row: number, wantedNumber };
}

/** `headings` are as `matchKey` gives them. */
function faultIn({ cells }: SheetRow, team: ListedTeam, headings: readonly string[] | undefined): string | undefined {
  if (headings?.every((heading, at) => heading === matchKey(cells[at] ?? ''))) return 'Repeats the headings';
  if (headings && cells.slice(headings.length).some(Boolean)) {
    return 'Has more cells than there are headings. Put quotes around text that holds a comma';
  }
  if (NO_NAME.test(team.name)) return 'No team name';
  if (TOTAL_LINE.test(team.name) && !team.phone && !team.email) return 'A total, not a team';
  if (!nameField.safeParse(team.name).success) return `The team name is longer than ${LIMITS.nameLength} characters`;
  return undefined;
}

/** Keeps each team once, with a repeat filling the blanks of its first row. */
function createTeamSet() {
  const matcher = createMatcher<ListedTeam>([]);
  const filled = new Map<ListedTeam, ListedTeam>();
  const current = (first: ListedTeam) => filled.get(first) ?? first;
  return {
    teams: () => [...filled.values()],
    /** Returns the row that the team repeats, if it does. */
    add(team: ListedTeam): number | undefined {
      const first = matcher.find(team, (earlier) => couldShareCaptain(current(earlier), team));
      filled.set(first ?? team, first ? fillBlanks(current(first), team) : team);
      if (filled.size > LIMITS.directoryTeams) throw tooManyTeams();
      if (!first) matcher.add(team);
      return first?.row;
    },
  };
}

/** Every row that is not blank or the headings comes out as a team, or as skipped with its reason. */
export function teamsIn(table: ListTable, region: string): TeamList {
  const { rows, headingsAt, mapping } = table;
  if (!mapping.includes('name')) throw noTeamColumn();
  const headings = headingsOf(table)?.slice(0, mapping.length).map(matchKey);
  const found = createTeamSet();

  function take(row: SheetRow): string | undefined {
    const team = teamIn(row, mapping, region);
    const fault = faultIn(row, team, headings);
    const repeated = fault ? undefined : found.add(team);
    return repeated ? `Repeats row ${repeated}` : fault;
  }

  const skipped = rows.flatMap((row, at) => {
    if (at === headingsAt) return [];
    const reason = at < (headingsAt ?? 0) ? 'Above the headings' : take(row);
    return reason ? [{ row: row.number, text: excerpt(joined(row.cells, ', ')), reason }] : [];
  });
  return { teams: found.teams(), skipped };
}

export function readList(table: ListTable, region: string): ReadList {
  const { headingsAt, mapping } = table;
  if (!mapping.includes('name')) throw noTeamColumn();
  const headings = headingsOf(table)?.slice(0, mapping.length).map(matchKey);
  const rows = table.rows.flatMap((sheetRow, at): ListRow[] => {
    if (at === headingsAt) return [];
    const team = teamIn(sheetRow, mapping, region);
    const { row: line, wantedNumber, ...details } = team;
    const skipped = at < (headingsAt ?? 0) ? 'Above the headings' : faultIn(sheetRow, team, headings);
    const text = excerpt(joined(sheetRow.cells, ', '));
    return [{ line, text, details, wantedNumber, flags: [], skipped, usable: nameField.safeParse(team.name).success }];
  });
  const leftOut = columnsOf(table).flatMap(({ heading, example, holds }) => (example && !holds ? [heading] : []));
  return { rows, leftOut, doubts: [] };
}
