import { shifted } from '../../base/lists';
import { Refusal } from '../../base/refusal';
import { matchKey } from '../../text/fold';
import { nameField } from '../fields';
import { findById } from '../lookup';
import type { Contest, ContestTeam, Division, EditContext } from '../types';

export const MOST_DIVISIONS = 20;

export const CHOOSE_DIVISION = 'Choose a division.';

const NONE: readonly Division[] = [];

export const divisionsOf = ({ divisions = NONE }: Contest): readonly Division[] => divisions;

export const hasDivisions = (contest: Contest): boolean => divisionsOf(contest).length > 0;

export const teamsIn = ({ teams }: Contest, divisionId: string): ContestTeam[] =>
  teams.filter((team) => team.divisionId === divisionId);

/** Ignoring case, accents and spacing. */
export const divisionNamed = (contest: Contest, name: string): Division | undefined =>
  divisionsOf(contest).find((division) => matchKey(division.name) === matchKey(name));

/** A name that no division but `selfId` has. */
export const divisionNameField = (contest: Contest, selfId?: string) =>
  nameField.refine(
    (name) => (divisionNamed(contest, name)?.id ?? selfId) === selfId,
    'Another division has this name.',
  );

function checkedName(contest: Contest, name: string, selfId?: string): string {
  const { data, error } = divisionNameField(contest, selfId).safeParse(name);
  if (data === undefined) throw new Refusal("This name can't be used for a division", error?.issues[0]?.message ?? '');
  return data;
}

/** Where there are divisions, a team must be in one of them. */
export function checkDivision(contest: Contest, { name, divisionId }: Pick<ContestTeam, 'name' | 'divisionId'>): void {
  const fits = divisionId === undefined ? !hasDivisions(contest) : findById(divisionsOf(contest), divisionId);
  if (!fits) throw new Refusal(`${name} is in none of this contest's divisions`, CHOOSE_DIVISION);
}

export function assignDivision(contest: Contest, teamIds: readonly string[], divisionId: string): Contest {
  const chosen = new Set(teamIds);
  const moves = (team: ContestTeam) => chosen.has(team.id) && team.divisionId !== divisionId;
  const first = contest.teams.find(moves);
  if (!first) return contest;
  checkDivision(contest, { ...first, divisionId });
  return { ...contest, teams: contest.teams.map((team) => (moves(team) ? { ...team, divisionId } : team)) };
}

/** It comes last. The first division takes every team, since no team may be in none. */
export function addDivision(contest: Contest, name: string, { newId }: EditContext): Contest {
  const others = divisionsOf(contest);
  if (others.length >= MOST_DIVISIONS) {
    throw new Refusal('Too many divisions', `A contest can have at most ${MOST_DIVISIONS} divisions.`);
  }
  const division = { name: checkedName(contest, name), id: newId() };
  const everyone = others.length === 0 ? contest.teams.map(({ id }) => id) : [];
  return assignDivision({ ...contest, divisions: [...others, division] }, everyone, division.id);
}

/** Adds those of the names that are new, in order, so that `divisionNamed` finds each. Blanks are passed over. */
export const withDivisionsNamed = (contest: Contest, names: readonly string[], context: EditContext): Contest =>
  [...new Set(names)].reduce(
    (current, name) =>
      !matchKey(name) || divisionNamed(current, name) ? current : addDivision(current, name, context),
    contest,
  );

export function renameDivision(contest: Contest, id: string, typed: string): Contest {
  const name = checkedName(contest, typed, id);
  return { ...contest, divisions: divisionsOf(contest).map((each) => (each.id === id ? { ...each, name } : each)) };
}

export const moveDivision = (contest: Contest, index: number, by: -1 | 1): Contest => ({
  ...contest,
  divisions: shifted(divisionsOf(contest), index, by),
});

function withoutDivisions({ divisions: _divisions, ...contest }: Contest): Contest {
  return { ...contest, teams: contest.teams.map(({ divisionId: _divisionId, ...team }) => team) };
}

/** Its teams go to `heirId`, or else to the first division that is left. */
export function removeDivision(contest: Contest, id: string, heirId?: string): Contest {
  const divisions = divisionsOf(contest).filter((division) => division.id !== id);
  if (!divisions[0]) return withoutDivisions(contest);
  const orphans = teamsIn(contest, id).map((team) => team.id);
  return assignDivision({ ...contest, divisions }, orphans, heirId ?? divisions[0].id);
}
