import type { KeyValueStorage } from '../../mobile/src/services/storage';

interface MemoryStorage extends KeyValueStorage {
  /** What is stored now. */
  values: Map<string, string>;
  /** The entries of each successful write, oldest first. */
  writes: Record<string, string>[];
  failReads: boolean;
  failWrites: boolean;
}

export function createMemoryStorage(
  stored: Record<string, string> = {},
): MemoryStorage {
  const values = new Map(Object.entries(stored));
  const storage: MemoryStorage = {
    values,
    writes: [],
    failReads: false,
    failWrites: false,
    async getMany(keys) {
      refuseIf(storage.failReads);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      refuseIf(storage.failReads);
      return [...values.keys()];
    },
    async setMany(entries) {
      refuseIf(storage.failWrites);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      storage.writes.push({ ...entries });
    },
    async clear() {
      refuseIf(storage.failWrites);
      values.clear();
    },
  };
  return storage;
}

function refuseIf(failing: boolean) {
  if (failing) {
    throw new Error('Storage is set to fail.');
  }
}
