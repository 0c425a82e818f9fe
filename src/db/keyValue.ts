/** One MMKV instance. A write of one key is atomic, and throws when it fails. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface Storage {
  open(name: string): KeyValueStore;
  /** The names of the stores that exist, from which the contest index can be rebuilt. */
  names(): string[];
  destroy(name: string): void;
}
