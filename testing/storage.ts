import type { Contest } from '../src/contest/types';
import { guardedStorage } from '../src/db/guardedStorage';
import type { Storage } from '../src/db/storage';

export interface Write {
  name: string;
  key: string;
  /** Absent for a removal. */
  value?: string;
}

/** Shows each write to `before`, which fails it by throwing. A store is destroyed key by key, as in a browser. */
export function watched(storage: Storage, before: (write: Write) => void): Storage {
  const open = (name: string) => {
    const store = storage.open(name);
    return {
      ...store,
      set(key: string, value: string) {
        before({ name, key, value });
        store.set(key, value);
      },
      remove(key: string) {
        before({ name, key });
        store.remove(key);
      },
    };
  };
  const destroy = (name: string) => open(name).keys().forEach(open(name).remove);
  return guardedStorage({ open, names: storage.names, destroy }, 'It is full.');
}

/** Every record, under the key that a browser gives it. */
export const dump = (storage: Storage): Record<string, string> =>
  Object.fromEntries(
    storage.names().flatMap((name) => {
      const store = storage.open(name);
      return store.keys().map((key) => [`${name}\\${key}`, store.get(key)]);
    }),
  );

/** For comparing contests: a category with no entries may be present or absent. */
export const comparable = (contest?: Contest) =>
  contest && { ...contest, entries: new Map([...contest.entries].filter(([, byTeam]) => byTeam.size > 0)) };

/** Holds only so many characters, as a browser does. `fill` leaves it no room. */
export function withQuota(inner: Storage) {
  const used = () => Object.entries(dump(inner)).reduce((sum, [place, text]) => sum + place.length + text.length, 0);
  let quota = Infinity;
  const storage = watched(inner, ({ name, key, value }) => {
    const old = inner.open(name).get(key);
    const growth = (value?.length ?? -Infinity) - (old?.length ?? -`${name}\\${key}`.length);
    if (growth > 0 && quota < Infinity && used() + growth > quota) throw new Error('Over the quota.');
  });
  return { storage, used, fill: (room = 0) => void (quota = used() + room) };
}
