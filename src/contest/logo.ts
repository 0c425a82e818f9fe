import { z } from 'zod';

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
