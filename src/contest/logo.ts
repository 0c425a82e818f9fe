import { z } from 'zod';

import type { FileLimit } from './limits';
import type { Contest } from './types';

/** Of the file that is picked, before it is shrunk. */
export const LOGO_FILE_LIMIT: FileLimit = { kind: 'A logo', megabytes: 15 };

/** It is stored with the setup and printed inline, so it has to be small. */
export const MOST_LOGO_BYTES = 150 * 1024;

/** Each type, followed by its file signature in base64. */
const PICTURE = /^data:image\/(?:png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)[A-Za-z0-9+/]+={0,2}$/;

const lengthOfData = (uri: string) => uri.length - uri.indexOf(',') - 1;

/** What passes can go into an `img` as it is: it names no address and holds no markup. */
export const logoField = z
  .string()
  .refine((uri) => lengthOfData(uri) <= (MOST_LOGO_BYTES / 3) * 4, {
    error: `A logo can be at most ${MOST_LOGO_BYTES / 1024} KB.`,
    abort: true,
  })
  .refine((uri) => PICTURE.test(uri) && lengthOfData(uri) % 4 === 0, 'A logo must be a PNG or JPEG picture.');

const SIGNATURES = [
  { mimeType: 'image/png', opening: /^\x89PNG/ },
  { mimeType: 'image/jpeg', opening: /^\xff\xd8\xff/ },
  { mimeType: 'image/gif', opening: /^GIF8/ },
  { mimeType: 'image/webp', opening: /^RIFF[^]{4}WEBP/ },
  { mimeType: 'image/heic', opening: /^[^]{4}ftyp(hei[cx]|mif1)/ },
];

/** Told by its first bytes, since a file's name and type may say anything. Undefined for anything else. */
export function pictureTypeOf(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(({ opening }) => opening.test(start))?.mimeType;
}

export const withLogo = ({ logo: _old, ...contest }: Contest, logo: string | undefined): Contest =>
  logo ? { ...contest, logo } : contest;
