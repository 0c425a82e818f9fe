import { Directory, Paths } from 'expo-file-system';

import type { InstanceFolder } from '../db/mmkvStorage';

const folder = new Directory(Paths.document, 'mmkv');

export const instanceFolder: InstanceFolder = {
  path: decodeURIComponent(folder.uri.replace('file://', '')),
  list: () => (folder.exists ? folder.list() : []).map(({ name }) => name).filter((name) => !name.endsWith('.crc')),
};
