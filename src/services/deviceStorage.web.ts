import { guardedStorage } from '../db/guardedStorage';
import { mmkvStorage } from '../db/mmkvStorage';
import { NO_STORAGE, type Storage } from '../db/storage';
import { mayWrite } from './tabs/turn';

function isBlocked(): boolean {
  try {
    return !window.localStorage;
  } catch {
    return true;
  }
}

export const storageIsBlocked = isBlocked();

function refuse(): never {
  throw new Error('localStorage is blocked.');
}

// MMKV would fall back to memory without a word, and every card would be gone at the next reload.
const blocked: Storage = { ...NO_STORAGE, open: (name) => ({ ...NO_STORAGE.open(name), set: refuse }) };

// MMKV keeps each value in localStorage under "<instance>\<key>".
const list = () => [...new Set(Object.keys(localStorage).map((key) => key.split('\\')[0] ?? ''))];

export const mainStorage = storageIsBlocked
  ? guardedStorage(blocked, 'This browser is blocking storage. Allow site data for this page, then reload it.')
  : guardedStorage(mmkvStorage({ list }), "This browser's storage is full.", mayWrite);

export const storageHasQuota = !storageIsBlocked;

export const secondCopies = NO_STORAGE;

/** A browser may otherwise evict a site's data when the disk runs low. Only secure pages can ask. */
export function askToKeepStorage(): void {
  if (window.isSecureContext) navigator.storage.persist().catch(() => undefined);
}
