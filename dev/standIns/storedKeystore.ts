import type { Keystore } from '../../mobile/src/services/keystore';
import type { KeyValueStorage } from '../../mobile/src/services/storage';

/** A keystore in a storage of its own, which outlives the app's as on iOS. */
export function createStoredKeystore(storage: KeyValueStorage): Keystore {
  return {
    read: async () => (await storage.getMany(['secret'])).secret ?? null,
    write: secret => storage.setMany({ secret }),
    clear: () => storage.clear(),
  };
}
