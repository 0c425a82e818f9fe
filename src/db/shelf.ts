import type { KeyValueStore, Storage } from './keyValue';

/** The three places that one contest, the directory or the settings are kept in. */
export interface Shelf {
  readonly main: KeyValueStore;
  readonly copy: KeyValueStore;
  /** Unreadable records. */
  readonly aside: KeyValueStore;
}

export const asideName = (name: string): string => `aside-${name}`;

export const shelfOf = (storage: Storage, copies: Storage, name: string): Shelf => ({
  main: storage.open(name),
  copy: copies.open(name),
  aside: storage.open(asideName(name)),
});
