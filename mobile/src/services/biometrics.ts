import i18next from 'i18next';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { androidLock } from './androidLock';

export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'other';
export type BiometricAnswer =
  'accepted' | 'cancelled' | 'unavailable' | 'changed';

export interface Biometrics {
  /** Null when the phone has none set up, or the app may not use them. */
  kind(): Promise<BiometricKind | null>;
  /** Prompts, and from then on trusts the faces and fingers the phone knows now. */
  enrol(): Promise<BiometricAnswer>;
  prompt(): Promise<BiometricAnswer>;
  forget(): Promise<void>;
}

const service = 'app.shiftworth.biometrics';

const KINDS: Partial<Record<BIOMETRY_TYPE, BiometricKind>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

export const deviceBiometrics: Biometrics = {
  async kind() {
    const type = await getSupportedBiometryType();
    return type ? (KINDS[type] ?? 'other') : null;
  },
  enrol: () => writeGuardedItem().then(readGuardedItem).catch(answerFor),
  prompt: () => readGuardedItem().catch(answerFor),
  async forget() {
    await resetGenericPassword({ service });
  },
};

function guardedItem() {
  return {
    service,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: {
      title: i18next.t('lock.biometrics.prompt'),
      cancel: i18next.t('lock.biometrics.usePin'),
    },
  };
}

async function writeGuardedItem() {
  await resetGenericPassword({ service });
  await androidLock?.rememberEnrolment();
  // The value is no secret. Being allowed to read it is the proof.
  await setGenericPassword('biometrics', 'enrolled', {
    ...guardedItem(),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
}

async function readGuardedItem(): Promise<BiometricAnswer> {
  if (await androidLock?.hasEnrolmentChanged()) {
    return 'changed';
  }
  // iOS drops the item when a face or finger is added.
  return (await getGenericPassword(guardedItem())) ? 'accepted' : 'changed';
}

function answerFor({ code }: { code?: string }): BiometricAnswer {
  if (code === ERROR_CODE.AUTH_CANCELED) {
    return 'cancelled';
  }
  return code === ERROR_CODE.AUTH_INVALIDATED ? 'changed' : 'unavailable';
}
