import murmurHash from 'imurmurhash';

/** MurmurHash3, in 32 bits. Changing it would change the draws, and so the winners, of stored contests. */
export const hashOf = (text: string, key?: number): number => murmurHash(text, key).result();

/** 62 bits in 12 letters and digits, for an id or a name that must be short. */
export function digestOf(text: string): string {
  // The library overlaps characters that are wider than a byte, which would make different texts alike.
  const narrow = text.replace(/[\u0100-\uffff]/g, (wide) => `\\u${wide.charCodeAt(0)};`);
  return [1, 2].map((key) => hashOf(narrow, key).toString(36).padStart(6, '0').slice(-6)).join('');
}
