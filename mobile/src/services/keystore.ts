import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** One secret, which never leaves this phone. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

const service = 'app.shiftworth.pin';

export const deviceKeystore: Keystore = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(secret) {
    const saved = await setGenericPassword('pin', secret, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keystore refused the item');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
