import { Refusal } from '../../base/refusal';
import { LOGO_FILE_LIMIT, logoField, pictureTypeOf } from '../../contest/logo';
import { pickFile } from '../../services/pickFile';
import { openPicture } from '../../services/pictures';

/** Tried in turn. The last is small enough even where nothing in it compresses. */
const LONGEST_SIDES = [480, 320, 180];

/** In characters. Well under what a file may hold, since a browser keeps every contest in 5 MB. */
const COMFORTABLE_LENGTH = 100_000;

const unusable = (reason: string) => new Refusal("This logo can't be used", reason);

async function logoFrom(bytes: Uint8Array): Promise<string> {
  const type = pictureTypeOf(bytes);
  if (!type) throw unusable('That file is not a picture. Choose a PNG, JPEG, WebP or GIF.');
  const picture = await openPicture(bytes, type).catch(() => {
    throw unusable('That picture could not be opened. Save it as a PNG or JPEG, and choose it again.');
  });
  // Anything but a photo may be see-through, which a JPEG would turn black.
  const format = type === 'image/jpeg' || type === 'image/heic' ? 'jpeg' : 'png';
  let logo = '';
  for (const side of LONGEST_SIDES) {
    logo = await picture.shrunk(side, format);
    if (logo.length <= COMFORTABLE_LENGTH) break;
  }
  const { error } = logoField.safeParse(logo);
  if (error) throw unusable(error.issues.map(({ message }) => message).join(' '));
  return logo;
}

/** The picture that the user picks, shrunk to be stored. Null on a cancel. */
export async function pickLogo(): Promise<string | null> {
  const bytes = await pickFile(LOGO_FILE_LIMIT);
  return bytes && logoFrom(bytes);
}
