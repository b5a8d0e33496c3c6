import { Platform } from 'react-native';
import { BIOMETRY_TYPE, getSupportedBiometryType } from 'react-native-keychain';
import { androidCheck } from './biometricChecks/androidCheck';
import { iosCheck } from './biometricChecks/iosCheck';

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

export type BiometricCheck = Omit<Biometrics, 'kind'>;

const KINDS: Partial<Record<BIOMETRY_TYPE, BiometricKind>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

export function createDeviceBiometrics(): Biometrics {
  return {
    ...(Platform.OS === 'android' ? androidCheck : iosCheck),
    async kind() {
      const type = await getSupportedBiometryType();
      return type ? (KINDS[type] ?? 'other') : null;
    },
  };
}
