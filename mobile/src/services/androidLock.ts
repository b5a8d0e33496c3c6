import { NativeModules, Platform } from 'react-native';

interface AndroidLock {
  hideInRecents(hidden: boolean): void;
  rememberEnrolment(): Promise<void>;
  hasEnrolmentChanged(): Promise<boolean>;
}

/** The parts of `AppLockModule.kt` that iOS has no need of. */
export const androidLock: AndroidLock | null =
  Platform.OS === 'android' ? NativeModules.AppLock : null;
