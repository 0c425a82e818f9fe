import { Refusal } from '../../base/refusal';
import { BLANK_ENTRY, entryOf, withEntries } from '../entries';
import { checkLimit } from '../limits';
import { findById, inTurnInOrder, teamOf } from '../lookup';
import { offTrays } from '../plan/trays';
import { withLatecomersEntered } from '../setup/entrants';
import type { Contest, EditContext, TeamDetails } from '../types';
import { checkDivision } from './divisions';
import { withBlindTeams } from './doubleBlind';
import { isWithin, knownKind, type NumberKind, numbersOf, rangeFault, roomFor } from './numberRanges';
import { detailsOf } from './teamDetails';
import { isRetired, nextKnownNumber } from './turnInNumbers';

/** A directory record on its way into a contest. */
export interface Entrant extends TeamDetails {
  readonly id: string;
  readonly revision: number;
  /** The number for the team to know. Taken where no team holds it and no paper carries it. */
  readonly wantedNumber?: number;
  /** Required where the contest has divisions. */
  readonly divisionId?: string;
  readonly site?: string;
}

export const teamNumbered = ({ teams }: Contest, number: number, kind: NumberKind = 'turnInNumber') =>
  teams.find((team) => team[kind] === number);

/** Where numbers are double-blind, the number given is the team number, and the turn-in number is drawn. */
export function addTeams(contest: Contest, entrants: readonly Entrant[], context: EditContext): Contest {
  checkLimit('teams', contest.teams.length + entrants.length);
  const taken = new Set(numbersOf(contest, knownKind(contest)));
  const room = roomFor(contest, knownKind(contest));
  const take = (number: number) => taken.add(number) && number;
  const isFree = (number: number) => !taken.has(number) && !isRetired(contest, number) && isWithin(room, number);
  const granted = entrants.map(({ wantedNumber }) =>
    wantedNumber !== undefined && isFree(wantedNumber) ? take(wantedNumber) : undefined,
  );
  const added = entrants.map((entrant, index) => {
    checkDivision(contest, entrant);
    const { divisionId, site } = entrant;
    return {
      ...detailsOf(entrant),
      // An imported team may hold this id while it links to another record.
      id: findById(contest.teams, entrant.id) ? context.newId() : entrant.id,
      directoryId: entrant.id,
      revision: entrant.revision,
      turnInNumber: granted[index] ?? take(nextKnownNumber(contest, taken)),
      ...(divisionId !== undefined && { divisionId }),
      ...(site?.trim() && { site: site.trim() }),
    };
  });
  const after = contest.doubleBlind
    ? withBlindTeams(contest, added, context)
    : { ...contest, teams: inTurnInOrder([...contest.teams, ...added]) };
  return withLatecomersEntered(contest, after);
}

/** Sets the sites of many teams, by team id. A blank clears one. */
export function setSites(contest: Contest, sites: ReadonlyMap<string, string>): Contest {
  const teams = contest.teams.map((team) => {
    const { site: held = '', ...rest } = team;
    const site = sites.get(team.id)?.trim() ?? held;
    return site === held ? team : { ...rest, ...(site && { site }) };
  });
  return teams.every((team, index) => team === contest.teams[index]) ? contest : { ...contest, teams };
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
export function renumberTeam(
  contest: Contest,
  teamId: string,
  number: number,
  kind: NumberKind = 'turnInNumber',
): Contest {
  const freed = teamOf(contest, teamId)[kind];
  if (freed === number || freed === undefined) return contest;
  const fault = rangeFault(contest, kind, number);
  if (fault) throw new Refusal(`${number} can't be used`, fault);
  const teams = contest.teams.map((team) => {
    if (team.id === teamId) return { ...team, [kind]: number };
    return team[kind] === number ? { ...team, [kind]: freed } : team;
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

/** Its cards, its rulings and its places on trays go with it. */
export function removeTeam(contest: Contest, teamId: string): Contest {
  const cleared = contest.categories
    .map(({ id: categoryId }) => ({ categoryId, teamId, entry: BLANK_ENTRY }))
    .filter((ref) => entryOf(contest, ref) !== BLANK_ENTRY);
  const unplaced = offTrays(contest, (box) => box.teamId === teamId);
  return { ...withEntries(unplaced, cleared), teams: contest.teams.filter(({ id }) => id !== teamId) };
}
