import { findById, inTurnInOrder } from '../lookup';
import { keepPrizes } from '../prizes/keepPrizes';
import { knownNumber } from '../teams/numberRanges';
import { BLANK_TEAM } from '../teams/teamDetails';
import type { Contest, ContestTeam } from '../types';

const blindTeam = ({ id, turnInNumber, divisionId }: ContestTeam): ContestTeam => ({
  ...BLANK_TEAM,
  id,
  name: 'Unnamed team',
  directoryId: id,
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
    teams: contest.teams.map(blindTeam),
    judges: contest.judges.map((judge) => ({ ...judge, name: '' })),
    entries: new Map(),
    changes: [],
  };
}

function namedTeams(own: Contest, blind: Contest): ContestTeam[] {
  let teamNumber = Math.max(0, ...own.teams.map(knownNumber));
  return blind.teams.map((team) => {
    const { id, turnInNumber, divisionId } = team;
    const known = findById(own.teams, id);
    if (known) return { ...known, turnInNumber, divisionId };
    return { ...team, name: `Unnamed team ${turnInNumber}`, ...(own.doubleBlind && { teamNumber: ++teamNumber }) };
  });
}

/** A later setup in place of this device's own, with whatever names the device knows. Its entries are out of date. */
export function underSetup(own: Contest, blind: Contest): Contest {
  const { name, date, finalized, rules, categories, divisions, trays, closedTables, crew } = blind;
  const told = keepPrizes(own, { ...own, name, date, rules, categories, divisions, trays, closedTables, crew });
  if (own.isHelperCopy) return { ...told, finalized, teams: blind.teams, judges: blind.judges };
  return {
    ...told,
    // Only a whole copy is ever Final, and another phone's word cannot show that this one is whole.
    finalized: own.finalized && finalized,
    teams: inTurnInOrder(namedTeams(own, blind)),
    judges: blind.judges.map((judge) => ({ ...judge, name: findById(own.judges, judge.id)?.name ?? '' })),
  };
}
