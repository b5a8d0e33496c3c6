import type { KeyValueStorage } from '../../mobile/src/services/storage';

/** The given storage, with a switch that makes its writes fail. */
export function breakableStorage(
  real: KeyValueStorage,
): KeyValueStorage & { failWrites: boolean } {
  const storage = {
    failWrites: false,
    getMany: (keys: string[]) => real.getMany(keys),
    getAllKeys: () => real.getAllKeys(),
    clear: () => real.clear(),
    async setMany(entries: Record<string, string>) {
      if (storage.failWrites) {
        throw new Error('The dev menu is set to fail storage writes.');
      }
      await real.setMany(entries);
    },
  };
  return storage;
}
