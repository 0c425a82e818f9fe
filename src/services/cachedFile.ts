import { File, Paths } from 'expo-file-system';

import type { OutgoingFile } from './fileTypes';

/** Where the share sheet and the print dialog can read it under its name. Both may read late, so it is left there. */
export function cachedFile({ name, contents }: Omit<OutgoingFile, 'type'>): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  return file;
}
