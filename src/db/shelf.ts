import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { KeyValueStore, Storage } from './storage';

/** The three places that one contest, the directory or the settings are kept in. */
export interface Shelf {
  readonly name: string;
  readonly main: KeyValueStore;
  readonly copy: KeyValueStore;
  /** Unreadable records. */
  readonly aside: KeyValueStore;
}

/** An imported id can be any text, and a store's name or a key becomes a file name. */
export const safeName = (id: string): string => bytesToHex(sha256(utf8ToBytes(id))).slice(0, 20);

export const asideName = (name: string): string => `aside-${name}`;

export const shelfOf = (storage: Storage, copies: Storage, name: string): Shelf => ({
  name,
  main: storage.open(name),
  copy: copies.open(name),
  aside: storage.open(asideName(name)),
});
