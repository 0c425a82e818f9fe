import type { Contest } from '../../../contest/types';
import { matchKey } from '../../../text/fold';
import type { Directory } from '../../types';
import { sentBefore } from '../sendingOrder';
import type { ListRow } from '../types';
import { candidateFinder, matchOf } from './candidates';
import { choiceFor, isIncluded, NO_CHOICES } from './choices';
import { placeTheRest, readDivisions } from './divisions';
import { knownTeams, matchTeams } from './knownTeams';
import { grantNumbers } from './numbers';
import { groupRows } from './rowGroups';
import { changesToTeam, combineRows } from './teamChanges';
import type { AbsentTeam, Choices, ImportPlan, Outcome, PlannedRow, PlannedTeam } from './types';

function skippedRow(row: ListRow): PlannedRow {
  const reason = row.skipped ?? 'Left out by you';
  return {
    row,
    outcome: 'skipped',
    details: row.details,
    changes: [],
    match: null,
    candidates: [],
    reason,
    warnings: [],
  };
}

function outcomeOf({ row, record, changes, candidates }: Omit<PlannedTeam, 'outcome'>, choices: Choices): Outcome {
  if (record) return changes.some(({ refused }) => !refused) ? 'updated' : 'unchanged';
  return candidates.length > 0 && choiceFor(choices, row).match === undefined ? 'unsure' : 'new';
}

function planTeams(
  { rows, plan }: ReturnType<typeof readDivisions>,
  directory: Directory,
  choices: Choices,
  contest?: Contest,
) {
  const known = knownTeams(directory, contest);
  const found = matchTeams(groupRows(rows, directory, choices), known.records).map((listed) => {
    const { first, record } = listed;
    const { values, brought } = combineRows(listed, choices);
    const entered = record && known.entered.get(record);
    const { refused, division: picked } = choiceFor(choices, first);
    const division = plan.names.find((name) => name === picked) ?? values.division;
    const planned = changesToTeam({ ...values, division }, { record, entered, contest }, refused);
    // The row's own details are the same, and what has been worked out about them is cached.
    const details = record || brought.length > 0 ? planned.details : first.details;
    return { listed, brought, entered, ...planned, details };
  });
  const candidatesFor = candidateFinder(
    known.records,
    new Map(found.map(({ listed, details }) => [listed, details])),
    choices,
  );

  const teams = found.map(({ listed, entered, details, changes, warnings }) => {
    const { first: row, record, id } = listed;
    const candidates = candidatesFor(row, record ? row.details : details, listed);
    const match = record?.id ?? null;
    return { row, record, id, entered, details, changes, match, candidates, warnings: [...row.flags, ...warnings] };
  });
  const repeats = found.flatMap(({ listed, brought }) =>
    brought.map(({ row, changes }): PlannedRow => {
      const { details, flags: warnings } = row;
      const [match, candidates] = [matchOf(listed), candidatesFor(row, details, listed)];
      const reason = `Repeats row ${listed.first.line}${sentBefore(row, listed.first) ? ', which was sent later' : ''}`;
      return { row, outcome: 'repeat', details, changes, match, candidates, reason, warnings };
    }),
  );
  return { teams, repeats };
}

function absentTeams(
  teams: readonly Pick<PlannedTeam, 'entered'>[],
  skipped: readonly PlannedRow[],
  { dropped }: Choices,
  contest?: Contest,
): AbsentTeam[] {
  const listed = new Set(teams.map(({ entered }) => entered));
  const byName = new Map(skipped.map((row) => [matchKey(row.details.name), row]));
  return (contest?.teams ?? [])
    .filter((team) => !listed.has(team))
    .map((team) => ({ team, dropped: dropped.has(team.id), skippedRow: byName.get(matchKey(team.name)) }));
}

interface Circumstances {
  /** The contest that the list goes into, if it goes into one. */
  readonly contest?: Contest;
  readonly choices?: Choices;
}

/** What importing the rows would do. Nothing is written until it is applied. */
export function planImport(
  listRows: readonly ListRow[],
  directory: Directory,
  { contest, choices = NO_CHOICES }: Circumstances = {},
): ImportPlan {
  const included = listRows.filter((row) => isIncluded(choices, row));
  const skipped = listRows.filter((row) => !isIncluded(choices, row)).map(skippedRow);
  const divisions = readDivisions(included, choices, contest);
  const planned = planTeams(divisions, directory, choices, contest);
  const absent = absentTeams(planned.teams, skipped, choices, contest);

  const dropped = new Set(absent.flatMap(({ team, dropped }) => (dropped ? [team] : [])));
  const numbered = contest ? grantNumbers(planned.teams, contest, dropped) : planned.teams;
  const placed = placeTheRest(numbered, absent, divisions.plan);
  const teams = placed.teams.map((team) => ({ ...team, outcome: outcomeOf(team, choices) }));

  const rows = [...teams, ...planned.repeats, ...skipped].sort((a, b) => a.row.line - b.row.line);
  return { rows, teams, absent, divisions: placed.divisions };
}
