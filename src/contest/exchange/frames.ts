import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { deflateSync, inflateSync } from 'fflate';

import { hashOf } from '../../base/hash';
import { Refusal } from '../../base/refusal';

// A message as a loop of QR codes. Capitals and digits pack tightly, and every scanner hands them on unchanged.

export const FRAMES_A_SECOND = 5;

/** A minute's loop. Anything longer goes by file. */
const MOST_FRAMES = 300;

/** No message shrinks enough to fit from this length, so it is spared the attempt. */
const LONGEST_MESSAGE = 1_500_000;

/** With its heading, a frame fits the 758 characters of version 15 at low error correction. */
const FRAME_LENGTH = 736;

const FRAME = /^BBQ\/([0-9A-Z]{1,7})\/([1-9]\d{0,2})\/([1-9]\d{0,2})\/([A-Z2-7]+)$/;

const tagOf = (body: string) => hashOf(body).toString(36).toUpperCase();

/** Undefined for a message that is too long. */
export function framesOf(message: string): string[] | undefined {
  if (message.length > LONGEST_MESSAGE) return undefined;
  const body = toBase32(deflateSync(new TextEncoder().encode(message), { level: 9, mem: 12 }));
  const count = Math.ceil(body.length / FRAME_LENGTH);
  if (count > MOST_FRAMES) return undefined;
  const [length, tag] = [Math.ceil(body.length / count), tagOf(body)];
  return Array.from(
    { length: count },
    (_, index) => `BBQ/${tag}/${index + 1}/${count}/${body.slice(index * length, (index + 1) * length)}`,
  );
}

/** The frames of one message that a camera has seen so far. */
export interface Caught {
  readonly tag: string;
  readonly count: number;
  readonly parts: ReadonlyMap<number, string>;
}

export const isFrame = (code: string): boolean => FRAME.test(code);

/** The same object for a frame that is known or is not ours. A frame of another message starts afresh. */
export function withFrame(caught: Caught | null, code: string): Caught | null {
  const [, tag, ...fields] = FRAME.exec(code) ?? [];
  const [number, count, part = ''] = [Number(fields[0]), Number(fields[1]), fields[2]];
  if (!tag || number > count || count > MOST_FRAMES) return caught;
  const parts = caught?.tag === tag && caught.count === count ? caught.parts : new Map<number, string>();
  return parts.has(number) ? caught : { tag, count, parts: new Map(parts).set(number, part) };
}

export const isWhole = ({ count, parts }: Caught): boolean => parts.size === count;

export function bytesOf({ tag, count, parts }: Caught): Uint8Array {
  const body = Array.from({ length: count }, (_, index) => parts.get(index + 1)).join('');
  if (tagOf(body) !== tag) throw new Refusal('The codes were misread', 'Nothing has changed. Scan them again.');
  return inflateSync(fromBase32(body));
}
