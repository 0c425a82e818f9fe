import { BLANK_ENTRY, entryOf, withEntries } from '../entries';
import { checkLimit } from '../limits';
import { findById, inTurnInOrder, teamOf } from '../lookup';
import type { Contest, ContestTeam, EditContext, TeamDetails } from '../types';
import { detailsOf } from './teamDetails';
import { isRetired, numberAfter } from './turnInNumbers';

/** A directory record on its way into a contest. */
export interface Entrant extends TeamDetails {
  readonly id: string;
  readonly revision: number;
  /** Taken where no team holds it and no paper carries it. */
  readonly wantedNumber?: number;
}

export const teamNumbered = ({ teams }: Contest, turnInNumber: number): ContestTeam | undefined =>
  teams.find((team) => team.turnInNumber === turnInNumber);

export function addTeams(contest: Contest, entrants: readonly Entrant[], { newId }: EditContext): Contest {
  checkLimit('teams', contest.teams.length + entrants.length);
  const taken = new Set(contest.teams.map(({ turnInNumber }) => turnInNumber));
  const granted = entrants.map(({ wantedNumber }) => {
    if (wantedNumber === undefined || taken.has(wantedNumber) || isRetired(contest, wantedNumber)) return undefined;
    taken.add(wantedNumber);
    return wantedNumber;
  });
  let highest = taken.size > 0 ? Math.max(...taken) : undefined;
  const added = entrants.map((entrant, index) => ({
    ...detailsOf(entrant),
    // An imported team may hold this id while it links to another record.
    id: findById(contest.teams, entrant.id) ? newId() : entrant.id,
    directoryId: entrant.id,
    revision: entrant.revision,
    turnInNumber: granted[index] ?? (highest = numberAfter(contest, highest)),
  }));
  return { ...contest, teams: inTurnInOrder([...contest.teams, ...added]) };
}

export const reviseTeam = (
  contest: Contest,
  teamId: string,
  change: Partial<TeamDetails> & { revision: number },
): Contest => ({
  ...contest,
  teams: contest.teams.map((team) => (team.id === teamId ? { ...team, ...change } : team)),
});

/** A team that holds the number takes this team's old one. Cards follow the team. */
export function renumberTeam(contest: Contest, teamId: string, turnInNumber: number): Contest {
  const freed = teamOf(contest, teamId).turnInNumber;
  const teams = contest.teams.map((team) => {
    if (team.id === teamId) return { ...team, turnInNumber };
    return team.turnInNumber === turnInNumber ? { ...team, turnInNumber: freed } : team;
  });
  return { ...contest, teams: inTurnInOrder(teams) };
}

/** Deals the same numbers out afresh, in the order of a random id drawn for each team. */
export function shuffleNumbers(contest: Contest, { newId }: EditContext): Contest {
  const numbers = contest.teams.map(({ turnInNumber }) => turnInNumber);
  const teams = contest.teams
    .map((team) => ({ team, lot: newId() }))
    .sort((a, b) => (a.lot < b.lot ? -1 : 1))
    .map(({ team }, index) => ({ ...team, turnInNumber: numbers[index] ?? team.turnInNumber }));
  return { ...contest, teams };
}

export const cardCountOf = (contest: Contest, teamId: string): number =>
  contest.categories.reduce((count, { id }) => count + entryOf(contest, { categoryId: id, teamId }).cards.length, 0);

/** Its cards and rulings go with it. */
export function removeTeam(contest: Contest, teamId: string): Contest {
  const cleared = contest.categories
    .map(({ id: categoryId }) => ({ categoryId, teamId, entry: BLANK_ENTRY }))
    .filter((ref) => entryOf(contest, ref) !== BLANK_ENTRY);
  return { ...withEntries(contest, cleared), teams: contest.teams.filter(({ id }) => id !== teamId) };
}
