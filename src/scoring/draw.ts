import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const DRAW_BYTES = 6;

/**
 * A team's lot in one ranking: a category's id, or null for overall. The higher lot wins.
 * Changing this function would change the winners of stored contests.
 */
export function drawLot(drawSeed: string, categoryId: string | null, teamId: string): number {
  const digest = sha256(utf8ToBytes(JSON.stringify([drawSeed, categoryId, teamId])));
  return digest.subarray(0, DRAW_BYTES).reduce((lot, byte) => lot * 256 + byte, 0);
}
