import { hashOf } from '../../base/hash';
import { Refusal } from '../../base/refusal';
import { inTurnInOrder } from '../lookup';
import type { Contest, ContestTeam, EditContext } from '../types';
import { isWithin, knownNumber, numbersOf, type Range, roomFor, spanOf } from './numberRanges';
import { numbersAreOnPaper } from './turnInNumbers';

/** Team numbers that a fresh draw leaves free for late teams. */
const HEADROOM = 200;

/** 501 to 999, 5001 to 9999 and so on. A draw from all over one leaves gaps, in which a late team does not stand out. */
const POOLS: readonly Range[] = Array.from({ length: 15 }, (_, index) => ({
  lowest: 500 * 10 ** index + 1,
  highest: 1000 * 10 ** index - 1,
}));

const sizeOf = ({ lowest, highest }: Range) => highest - lowest + 1;

const outOfNumbers = () =>
  new Refusal('No number is free', 'Team numbers and turn-in numbers would overlap, and they are already on paper.');

/** Gives each team a turn-in number from the pool, by lot. The pool must have room. */
function dealt(teams: readonly ContestTeam[], pool: Range, taken: Set<number>, { newId }: EditContext): ContestTeam[] {
  const seed = newId();
  let draws = 0;
  const draw = () => pool.lowest + (hashOf(`${draws++} ${seed}`) % sizeOf(pool));
  return teams.map((team) => {
    let turnInNumber = draw();
    while (taken.has(turnInNumber)) turnInNumber = draw();
    taken.add(turnInNumber);
    return { ...team, teamNumber: knownNumber(team), turnInNumber };
  });
}

/** Makes numbers double-blind. Each team keeps the number that it knows, and every turn-in number is drawn afresh. */
export function drawBlindNumbers(contest: Contest, context: EditContext): Contest {
  const known = spanOf(contest.teams.map(knownNumber));
  const pool = POOLS.find(
    (each) =>
      sizeOf(each) >= contest.teams.length + HEADROOM &&
      (each.lowest > known.highest + HEADROOM || each.highest < known.lowest),
  );
  if (!pool) throw new Refusal('The team numbers are too large', 'Give the teams smaller numbers first.');
  return { ...contest, doubleBlind: true, teams: inTurnInOrder(dealt(contest.teams, pool, new Set(), context)) };
}

export const SWITCH_LOCKED = 'Locked since the kit was printed, a box arrived or scoring began.';

/** Switched off, the number that each team knows is its turn-in number again. */
export function setDoubleBlind(contest: Contest, on: boolean, context: EditContext): Contest {
  if (on === (contest.doubleBlind ?? false)) return contest;
  if (numbersAreOnPaper(contest)) throw new Refusal("Double-blind numbers can't be switched", SWITCH_LOCKED);
  if (on) return drawBlindNumbers(contest, context);
  const { doubleBlind: _doubleBlind, ...plain } = contest;
  const teams = contest.teams.map(({ teamNumber, ...team }) => ({
    ...team,
    turnInNumber: teamNumber ?? team.turnInNumber,
  }));
  return { ...plain, teams: inTurnInOrder(teams) };
}

/** Where most turn-in numbers are: a pool of ours, or the hundreds that another program's numbers lie in. */
function poolInUse(contest: Contest): Range | undefined {
  const middle = contest.teams[Math.floor(contest.teams.length / 2)]?.turnInNumber;
  if (middle === undefined) return undefined;
  const { lowest, highest } = spanOf(numbersOf(contest, 'turnInNumber'));
  const hundreds = { lowest: lowest - (lowest % 100) + 1, highest: highest - (highest % 100) + 99 };
  return POOLS.find((pool) => isWithin(pool, middle)) ?? hundreds;
}

/** Adds teams that each come with the number that they know, and draws their turn-in numbers among the others'. */
export function withBlindTeams(contest: Contest, added: readonly ContestTeam[], context: EditContext): Contest {
  const all = { ...contest, teams: [...contest.teams, ...added] };
  const inUse = poolInUse(contest);
  if (!inUse && !numbersAreOnPaper(contest)) return drawBlindNumbers(all, context);

  const known = all.teams.map(knownNumber);
  const taken = new Set([...known, ...numbersOf(contest, 'turnInNumber'), ...(contest.retiredNumbers ?? [])]);
  const wanted = inUse ?? spanOf(numbersOf(drawBlindNumbers(all, context), 'turnInNumber'));
  const teamSpan = spanOf(known);
  const isAbove = wanted.highest > teamSpan.highest;
  const pool = {
    lowest: Math.max(wanted.lowest, isAbove ? teamSpan.highest + 1 : 1),
    highest: Math.min(wanted.highest, isAbove ? Infinity : teamSpan.lowest - 1),
  };
  const shortBy = () => added.length - sizeOf(pool) + [...taken].filter((number) => isWithin(pool, number)).length;
  const room = roomFor(contest, 'teamNumber');
  const fits = added.every((team) => isWithin(room, knownNumber(team)));
  if ((!fits || shortBy() > 0) && !numbersAreOnPaper(contest)) return drawBlindNumbers(all, context);

  while (isAbove && shortBy() > 0) pool.highest += HEADROOM;
  if (!fits || shortBy() > 0) throw outOfNumbers();
  return { ...contest, teams: inTurnInOrder([...contest.teams, ...dealt(added, pool, taken, context)]) };
}
