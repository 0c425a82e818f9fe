import { toHex } from '@exodus/bytes/hex.js';

/** A version 4 UUID. A browser has `randomUUID` only on HTTPS and localhost, but random bytes everywhere. */
export function randomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  const marked = bytes.map((byte, at) => (at === 6 ? 0x40 | (byte & 0x0f) : at === 8 ? 0x80 | (byte & 0x3f) : byte));
  return toHex(marked).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
