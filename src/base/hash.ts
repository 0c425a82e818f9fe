import murmurHash from 'imurmurhash';

/** MurmurHash3, in 32 bits. Changing it would change the draws, and so the winners, of stored contests. */
export const hashOf = (text: string, key?: number): number => murmurHash(text, key).result();

/** 64 bits in 14 letters and digits, for an id or a name that must be short. */
export const digestOf = (text: string): string =>
  [1, 2].map((key) => hashOf(text, key).toString(36).padStart(7, '0')).join('');
