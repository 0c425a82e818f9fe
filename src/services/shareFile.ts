import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type OutgoingFile } from './fileTypes';

/** Opens the share sheet. A cancel looks like success, so never claim that the file was sent. */
export async function shareFile({ name, type, contents }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}
