import { Directory, Paths } from 'expo-file-system';

import { guardedStorage } from '../db/guardedStorage';
import { mmkvStorage } from '../db/mmkvStorage';
import { fileStorage, namesIn } from './fileStorage';

const ADVICE = "This device's storage is full. Free some space, then try again.";

const instances = new Directory(Paths.document, 'mmkv');

export const mainStorage = guardedStorage(
  mmkvStorage({
    path: decodeURIComponent(instances.uri.replace('file://', '')),
    list: () => namesIn(instances).filter((name) => !name.endsWith('.crc')),
  }),
  ADVICE,
);

export const secondCopies = guardedStorage(fileStorage(new Directory(Paths.document, 'copies')), ADVICE);

export const storageIsBlocked: boolean = false;

/** A phone's room is freed in its own settings, and the app's data is too small a part to matter. */
export const storageHasQuota: boolean = false;

/** A phone never evicts an app's documents. */
export const askToKeepStorage = (): void => undefined;
