import { isWithin, knownKind, knownNumber, roomFor } from '../../../contest/teams/numberRanges';
import { isRetired, numbersAreOnPaper } from '../../../contest/teams/turnInNumbers';
import type { Contest, ContestTeam } from '../../../contest/types';
import type { PlannedChange, PlannedTeam } from './types';

type Asker = Pick<PlannedTeam, 'entered' | 'changes' | 'warnings'>;

const isWish = ({ aspect, refused }: PlannedChange) => aspect === 'number' && !refused;

/** Why a team cannot have the number that the list gives it, for each that cannot. Teams may trade numbers. */
function findObstacles(teams: readonly Asker[], contest: Contest, dropped: ReadonlySet<ContestTeam>) {
  const onPaper = numbersAreOnPaper(contest);
  const room = roomFor(contest, knownKind(contest));
  const obstacles = new Map<Asker, string>();
  const wishes = new Map<number, Asker>();
  for (const team of teams) {
    const wish = team.changes.find(isWish);
    if (!wish) continue;
    const number = Number(wish.after);
    if (team.entered && onPaper) obstacles.set(team, 'its own may be on paper already');
    else if (isRetired(contest, number)) obstacles.set(team, 'paper may still carry it for another team');
    else if (!isWithin(room, number)) obstacles.set(team, 'it lies among the turn-in numbers');
    else if (wishes.has(number)) obstacles.set(team, 'an earlier row takes it');
    else wishes.set(number, team);
  }
  const moving = new Set([...wishes.values()].map(({ entered }) => entered));
  const staying = contest.teams.filter((team) => !moving.has(team) && (onPaper || !dropped.has(team)));
  // The list grows as it is walked: a team that cannot move keeps its number from whoever wanted that.
  for (const holder of staying) {
    const team = wishes.get(knownNumber(holder));
    if (team) obstacles.set(team, `${holder.name} has it`);
    if (team?.entered) staying.push(team.entered);
  }
  return obstacles;
}

/** Leaves only the numbers that can be given, with a warning in place of each other. */
export function grantNumbers<Team extends Asker>(
  teams: readonly Team[],
  contest: Contest,
  dropped: ReadonlySet<ContestTeam>,
): Team[] {
  const obstacles = findObstacles(teams, contest, dropped);
  return teams.map((team) => {
    const obstacle = obstacles.get(team);
    if (!obstacle) return team;
    const warning = `It does not get the number ${team.changes.find(isWish)?.after}, since ${obstacle}.`;
    return { ...team, changes: team.changes.filter((each) => !isWish(each)), warnings: [...team.warnings, warning] };
  });
}
