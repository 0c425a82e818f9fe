import type { ContestTeam } from '../types';

/** The boxes whose number holds the typed digits: the exact number first, then those that begin with them. */
export function findBoxes(teams: readonly ContestTeam[], typed: string): readonly ContestTeam[] {
  const digits = typed.trim().replace(/^0+(?=\d)/, '');
  if (digits === '') return teams;
  const position = ({ turnInNumber }: ContestTeam) => String(turnInNumber).indexOf(digits);
  // Teams are in number order, which already puts the exact number before any longer one.
  return [...teams.filter((team) => position(team) === 0), ...teams.filter((team) => position(team) > 0)];
}
