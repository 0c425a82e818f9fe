import { InUseElsewhere, StorageFull } from './problems';
import type { Storage } from './storage';

/** Turns a platform's failed writes, whatever it throws for them, into one error that carries its advice. */
export function guardedStorage(storage: Storage, advice: string, mayWrite = () => true): Storage {
  function guarded(write: () => void): void {
    if (!mayWrite()) throw new InUseElsewhere();
    try {
      write();
    } catch {
      throw new StorageFull(advice);
    }
  }
  return {
    open(name) {
      const store = storage.open(name);
      return {
        ...store,
        set: (key, value) => guarded(() => store.set(key, value)),
        remove: (key) => guarded(() => store.remove(key)),
      };
    },
    names: storage.names,
    destroy: (name) => guarded(() => storage.destroy(name)),
  };
}
