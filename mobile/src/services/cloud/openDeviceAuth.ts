import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import type { Auth, Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  // The React Native build has it, but the package's types are the browser's.
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Firebase Auth, with a session that survives a relaunch. */
export async function openDeviceAuth(project: FirebaseOptions): Promise<Auth> {
  const { initializeApp } = await import('firebase/app');
  const { getReactNativePersistence, initializeAuth } =
    await import('firebase/auth');
  return initializeAuth(initializeApp(project), {
    persistence: getReactNativePersistence(
      createAsyncStorage('shiftworth-session'),
    ),
  });
}
