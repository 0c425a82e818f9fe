import murmurHash from 'imurmurhash';

/** Gives a team's lot. The higher lot wins. */
export type LotDrawer = (teamId: string) => number;

/**
 * The draw for one ranking: a category's id, or null for overall.
 * Changing this function would change the winners of stored contests.
 */
export function drawFor(drawSeed: string, categoryId: string | null): LotDrawer {
  const key = murmurHash(JSON.stringify([drawSeed, categoryId])).result();
  return (teamId) => murmurHash(teamId, key).result();
}
