import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Storage } from './storage';

/** MMKV cannot list its instances, so the platform says where they live and which exist. */
export interface InstanceFolder {
  readonly path?: string;
  list(): string[];
}

export function mmkvStorage(folder: InstanceFolder): Storage {
  const instances = new Map<string, MMKV>();
  const instanceOf = (id: string) => {
    const instance = instances.get(id) ?? createMMKV({ id, path: folder.path });
    instances.set(id, instance);
    return instance;
  };
  return {
    open: (name) => ({
      get: (key) => instanceOf(name).getString(key),
      set: (key, value) => instanceOf(name).set(key, value),
      remove(key) {
        // MMKV answers false both for a key that is absent and for a removal that failed.
        if (!instanceOf(name).remove(key) && instanceOf(name).contains(key)) throw new Error(`${key} was not removed.`);
      },
      keys: () => instanceOf(name).getAllKeys(),
    }),
    names: () => folder.list(),
    destroy: (name) => instanceOf(name).clearAll(),
  };
}
