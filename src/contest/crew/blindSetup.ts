import { printedRowsOf } from '../kit/printedSlips';
import { findById, inTurnInOrder } from '../lookup';
import { keepPrizes } from '../prizes/keepPrizes';
import { knownNumber, numbersOf } from '../teams/numberRanges';
import { BLANK_TEAM } from '../teams/teamDetails';
import type { Contest, ContestTeam } from '../types';

const blindTeam = ({ id, turnInNumber, divisionId }: ContestTeam): ContestTeam => ({
  ...BLANK_TEAM,
  id,
  name: 'Unnamed team',
  // This device's directory may know the team by its id, and would then put a name to its number.
  directoryId: '',
  revision: 0,
  turnInNumber,
  ...(divisionId && { divisionId }),
});

/** All that a helper is told. It lists what goes out, so that nothing added to a contest later goes by accident. */
export function blindSetup(contest: Contest): Contest {
  const { id, name, date, createdAt, finalized, rules, categories, divisions, trays, closedTables, crew } = contest;
  return {
    ...{ id, name, date, createdAt, finalized, rules, categories, divisions, trays, closedTables, crew },
    updatedAt: createdAt,
    drawSeed: '',
    kitParts: printedRowsOf(contest),
    teams: contest.teams.map(blindTeam),
    judges: contest.judges.map((judge) => ({ ...judge, name: '' })),
    entries: new Map(),
    changes: [],
  };
}

function namedTeams(own: Contest, blind: Contest): ContestTeam[] {
  const turnInNumbers = new Set(numbersOf(blind, 'turnInNumber'));
  let highest = Math.max(0, ...own.teams.map(knownNumber));
  // Helpers are told no team numbers, and a file with one that is also a turn-in number cannot be read.
  const teamNumberFor = (known?: ContestTeam) => {
    let number = known?.teamNumber;
    while (number === undefined || turnInNumbers.has(number)) number = ++highest;
    return number;
  };
  return blind.teams.map((team) => {
    const { id, turnInNumber, divisionId } = team;
    const known = findById(own.teams, id);
    const teamNumber = own.doubleBlind ? teamNumberFor(known) : undefined;
    const named = known ?? { ...team, directoryId: id, name: `Unnamed team ${teamNumber ?? turnInNumber}` };
    return { ...named, turnInNumber, divisionId, ...(own.doubleBlind && { teamNumber }) };
  });
}

/** A later setup in place of this device's own, with whatever names the device knows. Its entries are out of date. */
export function underSetup(own: Contest, blind: Contest): Contest {
  const { name, date, finalized, rules, categories, divisions, trays, closedTables, crew } = blind;
  const kitParts = blind.kitParts ? { ...own.kitParts, ...blind.kitParts } : own.kitParts;
  const setup = { name, date, rules, categories, divisions, trays, closedTables, crew, kitParts };
  const told = keepPrizes(own, { ...own, ...setup });
  if (own.isHelperCopy) return { ...told, finalized, teams: blind.teams, judges: blind.judges };
  return {
    ...told,
    // Only a whole copy is ever Final, and another phone's word cannot show that this one is whole.
    finalized: own.finalized && finalized,
    teams: inTurnInOrder(namedTeams(own, blind)),
    judges: blind.judges.map((judge) => ({ ...judge, name: findById(own.judges, judge.id)?.name ?? '' })),
  };
}
