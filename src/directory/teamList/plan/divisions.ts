import { nameField } from '../../../contest/fields';
import { MOST_DIVISIONS } from '../../../contest/teams/divisions';
import type { Contest } from '../../../contest/types';
import { matchKey } from '../../../text/fold';
import type { ListRow } from '../types';
import type { AbsentTeam, Choices, DivisionPlan, PlannedChange, PlannedTeam } from './types';
import { acceptedOf } from './values';

type Divisions = Omit<DivisionPlan, 'teamsWithout'>;

/** The divisions that the contest will have, and the rows with each division spelt as it will be stored. */
export function readDivisions(rows: readonly ListRow[], choices: Choices, contest?: Contest) {
  const known = (contest?.divisions ?? []).map(({ name }) => name);
  const spellings = new Map(known.map((name) => [matchKey(name), name]));
  const unknown: string[] = [];
  for (const { division } of contest ? rows : []) {
    if (!division || spellings.has(matchKey(division)) || !nameField.safeParse(division).success) continue;
    spellings.set(matchKey(division), division);
    unknown.push(division);
  }
  const canCreate = known.length + unknown.length <= MOST_DIVISIONS;
  const names = canCreate && choices.createsDivisions ? [...known, ...unknown] : known;
  const offered = new Set(names);
  const spelt = (written = '') => [spellings.get(matchKey(written))].find((name) => name && offered.has(name));
  const plan: Divisions = { names, unknown, canCreate, chosen: spelt(choices.division) };
  const withDivision = (row: ListRow): ListRow => {
    const division = spelt(row.division);
    return division === row.division ? row : { ...row, division };
  };
  return { plan, rows: rows.map(withDivision) };
}

/** Counts the teams that would be in no division, and gives those on the list the one that the user chose. */
export function placeTheRest<Team extends Pick<PlannedTeam, 'entered' | 'changes'>>(
  teams: readonly Team[],
  absent: readonly AbsentTeam[],
  plan: Divisions,
): { teams: readonly Team[]; divisions: DivisionPlan } {
  if (plan.names.length === 0) return { teams, divisions: { ...plan, teamsWithout: 0 } };
  const lacksOne = ({ entered, changes }: Team) => !entered?.divisionId && !acceptedOf(changes).division;
  const staying = absent.filter(({ team, dropped }) => !dropped && !team.divisionId);
  const given: PlannedChange = { aspect: 'division', before: '', after: plan.chosen ?? '', refused: false };
  return {
    teams: teams.map((team) => (plan.chosen && lacksOne(team) ? { ...team, changes: [...team.changes, given] } : team)),
    divisions: { ...plan, teamsWithout: teams.filter(lacksOne).length + staying.length },
  };
}

export const awaitsDivision = ({ teamsWithout, chosen }: DivisionPlan): boolean => teamsWithout > 0 && !chosen;
