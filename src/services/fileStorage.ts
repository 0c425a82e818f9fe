import { Directory, File } from 'expo-file-system';

import type { Storage } from '../db/storage';

const UNFINISHED = 'unfinished';

export const namesIn = (folder: Directory): string[] => (folder.exists ? folder.list().map(({ name }) => name) : []);

function deleteIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** A folder for each store, and a file for each key. */
export function fileStorage(root: Directory): Storage {
  const fileOf = (name: string, key: string) => new File(root, name, key);
  return {
    open: (name) => ({
      get(key) {
        const file = fileOf(name, key);
        // As bytes, because iOS throws when asked for the text of a file that damage has left invalid.
        return file.exists ? new TextDecoder().decode(file.bytesSync()) : undefined;
      },
      set(key, value) {
        // A write is not atomic, so the old file stays until the new one is whole.
        const file = fileOf(name, UNFINISHED);
        file.create({ intermediates: true, overwrite: true });
        file.write(value);
        file.moveSync(fileOf(name, key), { overwrite: true });
      },
      remove: (key) => deleteIfThere(fileOf(name, key)),
      keys: () => namesIn(new Directory(root, name)).filter((key) => key !== UNFINISHED),
    }),
    names: () => namesIn(root),
    destroy: (name) => deleteIfThere(new Directory(root, name)),
  };
}
