/** One MMKV instance, or one folder of files. A write of one key is atomic, and throws when it fails. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface Storage {
  open(name: string): KeyValueStore;
  /** The names of the stores that exist, from which the contest list can be rebuilt. */
  names(): string[];
  destroy(name: string): void;
}

const ignore = () => undefined;

const NO_STORE: KeyValueStore = { get: ignore, set: ignore, remove: ignore, keys: () => [] };

/** Stands in for the second copies in a browser, which has no files. */
export const NO_STORAGE: Storage = { open: () => NO_STORE, names: () => [], destroy: ignore };
