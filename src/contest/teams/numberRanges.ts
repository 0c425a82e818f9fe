import type { Contest, ContestTeam } from '../types';

export const NUMBER_KINDS = ['teamNumber', 'turnInNumber'] as const;

export type NumberKind = (typeof NUMBER_KINDS)[number];

export const NUMBER_LABELS: Record<NumberKind, string> = { teamNumber: 'Team number', turnInNumber: 'Turn-in number' };

/** The number that a team is told, and that its box arrives with. */
export const knownNumber = ({ teamNumber, turnInNumber }: ContestTeam): number => teamNumber ?? turnInNumber;

export const knownKind = ({ doubleBlind }: Contest): NumberKind => (doubleBlind ? 'teamNumber' : 'turnInNumber');

/** An order that gives no hidden number away. */
export const inKnownOrder = (teams: readonly ContestTeam[]): ContestTeam[] =>
  [...teams].sort((a, b) => knownNumber(a) - knownNumber(b));

export const numbersOf = ({ teams }: Contest, kind: NumberKind): number[] => teams.flatMap((team) => team[kind] ?? []);

export interface Range {
  readonly lowest: number;
  readonly highest: number;
}

export const spanOf = (numbers: readonly number[]): Range => ({
  lowest: Math.min(...numbers),
  highest: Math.max(...numbers),
});

export const isWithin = ({ lowest, highest }: Range, number: number): boolean => number >= lowest && number <= highest;

/** Where numbers of one kind may lie: on their own side of every number of the other kind. */
export function roomFor(contest: Contest, kind: NumberKind): Range {
  const others = numbersOf(contest, kind === 'teamNumber' ? 'turnInNumber' : 'teamNumber');
  if (!contest.doubleBlind || others.length === 0) return { lowest: 0, highest: Infinity };
  const { lowest, highest } = spanOf(others);
  const isBelow = spanOf(numbersOf(contest, kind)).lowest < lowest;
  return isBelow ? { lowest: 0, highest: lowest - 1 } : { lowest: highest + 1, highest: Infinity };
}

/** Why a number that was typed cannot be used, if it cannot. */
export function rangeFault(contest: Contest, kind: NumberKind, number: number): string | undefined {
  const room = roomFor(contest, kind);
  if (isWithin(room, number)) return undefined;
  const side = number < room.lowest ? `above ${room.lowest - 1}` : `below ${room.highest + 1}`;
  return `Use a number ${side}, clear of the ${kind === 'teamNumber' ? 'turn-in' : 'team'} numbers.`;
}
