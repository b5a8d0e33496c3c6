import type { FirebaseOptions } from 'firebase/app';
import { createEmulatedCloud } from '../cloud/createEmulatedCloud';
import { stackOf } from '../cloud/stacks';

export function createBrowserCloud() {
  const stack = stackOf(import.meta.env.VITE_FIREBASE_PROJECT);
  return createEmulatedCloud(openBrowserAuth, stack);
}

async function openBrowserAuth(project: FirebaseOptions) {
  const { initializeApp } = await import('firebase/app');
  const { browserLocalPersistence, initializeAuth } =
    await import('firebase/auth');
  return initializeAuth(initializeApp(project), {
    persistence: browserLocalPersistence,
  });
}
