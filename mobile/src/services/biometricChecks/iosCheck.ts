import i18next from 'i18next';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { BiometricAnswer, BiometricCheck } from '../biometrics';

const service = 'app.shiftworth.biometrics';

/** A keychain item that holds no secret. Being allowed to read it is the proof. */
export const iosCheck: BiometricCheck = {
  enrol: () => writeGuardedItem().then(readGuardedItem).catch(answerFor),
  prompt: () => readGuardedItem().catch(answerFor),
  async forget() {
    await resetGenericPassword({ service });
  },
};

async function writeGuardedItem() {
  await resetGenericPassword({ service });
  await setGenericPassword('biometrics', 'enrolled', {
    service,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
}

async function readGuardedItem(): Promise<BiometricAnswer> {
  const item = await getGenericPassword({
    service,
    authenticationPrompt: { title: i18next.t('lock.biometrics.prompt') },
  });
  // iOS drops the item when a face or finger is added.
  return item ? 'accepted' : 'changed';
}

function answerFor({ code }: { code?: string }): BiometricAnswer {
  if (code === ERROR_CODE.AUTH_CANCELED) {
    return 'cancelled';
  }
  return code === ERROR_CODE.AUTH_INVALIDATED ? 'changed' : 'unavailable';
}
