import i18next from 'i18next';
import { NativeModules } from 'react-native';
import type { BiometricAnswer, BiometricCheck } from '../biometrics';

/**
 * The prompt of `AppLockModule.kt`. The keychain library would skip its own for
 * five seconds after the phone is unlocked, even by its passcode.
 */
export const androidCheck: BiometricCheck = {
  enrol: () =>
    NativeModules.AppLock.rememberEnrolment().then(ask).catch(unavailable),
  prompt: () => ask().catch(unavailable),
  forget: () => NativeModules.AppLock.forgetEnrolment(),
};

function ask(): Promise<BiometricAnswer> {
  return NativeModules.AppLock.askForBiometrics(
    i18next.t('lock.biometrics.prompt'),
    i18next.t('lock.biometrics.usePin'),
  );
}

function unavailable(): BiometricAnswer {
  return 'unavailable';
}
