import type { Storage } from './storage';

export function memoryStorage(): Storage {
  const stores = new Map<string, Map<string, string>>();
  return {
    open: (name) => ({
      get: (key) => stores.get(name)?.get(key),
      set: (key, value) => void stores.set(name, (stores.get(name) ?? new Map<string, string>()).set(key, value)),
      remove: (key) => void stores.get(name)?.delete(key),
      keys: () => [...(stores.get(name)?.keys() ?? [])],
    }),
    names: () => [...stores.keys()],
    destroy: (name) => void stores.delete(name),
  };
}
