import { hashOf } from '../base/hash';

/** Gives a team's lot. The higher lot wins. */
export type LotDrawer = (teamId: string) => number;

/**
 * The draw for one ranking: a category's id, or null for overall.
 * Changing this function would change the winners of stored contests.
 */
export function drawFor(drawSeed: string, categoryId: string | null): LotDrawer {
  const key = hashOf(JSON.stringify([drawSeed, categoryId]));
  return (teamId) => hashOf(teamId, key);
}
