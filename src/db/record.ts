import { Refusal } from '../contest/refusal';
import type { KeyValueStore } from './keyValue';

export const STORED_VERSION = 1;

export function writeRecord(store: KeyValueStore, key: string, data: unknown): void {
  store.set(key, JSON.stringify({ version: STORED_VERSION, data }));
}

export function readRecord(store: KeyValueStore, key: string): unknown {
  const text = store.get(key);
  if (text === undefined) return undefined;
  const { version, data } = JSON.parse(text) as { version: number; data: unknown };
  if (version > STORED_VERSION) {
    throw new Refusal('Update the app', 'This data was stored by a newer version. It has been left untouched.');
  }
  return data;
}
