import { digestOf } from '../base/hash';
import { type KeyValueStore, NO_STORAGE, type Storage } from './storage';

/** The three places that one contest, the directory or the settings are kept in. */
export interface Shelf {
  readonly name: string;
  readonly main: KeyValueStore;
  readonly copy: KeyValueStore;
  /** False in a browser, which has no files and little room. */
  readonly hasCopy: boolean;
  /** Unreadable records. */
  readonly aside: KeyValueStore;
}

/**
 * An imported id can be any text, and a store's name or a key becomes a file name. The name does not say which id is
 * there: two ids can share a digest, and earlier versions used another.
 */
export function freeName(prefix: string, id: string, isFree: (name: string) => boolean): string {
  const first = prefix + digestOf(id);
  for (let count = 1; ; count += 1) {
    const name = count === 1 ? first : `${first}-${count}`;
    if (isFree(name)) return name;
  }
}

const FIRST_ID = /"id":("(?:[^"\\]|\\.)*")/;

/** Goes by the record's text, so it also answers for one that is damaged or from a newer version. */
export const holdsId = ({ main, copy }: Shelf, key: string, id: string): boolean =>
  [main, copy].some((store) => FIRST_ID.exec(store.get(key) ?? '')?.[1] === JSON.stringify(id));

export const asideName = (name: string): string => `aside-${name}`;

export const shelfOf = (storage: Storage, copies: Storage, name: string): Shelf => ({
  name,
  main: storage.open(name),
  copy: copies.open(name),
  hasCopy: copies !== NO_STORAGE,
  aside: storage.open(asideName(name)),
});
