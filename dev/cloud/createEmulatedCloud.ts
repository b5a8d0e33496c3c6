import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Cloud } from '../../mobile/src/services/cloud';
import { createCloud } from '../../mobile/src/services/cloud/createCloud';
import { functionsUrlOf, LOOPBACK, type Stack } from './stacks';

/** The app's real cloud service, pointed at the emulators. */
export function createEmulatedCloud(
  openAuth: (project: FirebaseOptions) => Promise<Auth>,
  stack: Stack,
): Cloud {
  async function openEmulatedAuth() {
    // Loaded first: the emulator must be connected before Auth checks a saved session.
    const { connectAuthEmulator } = await import('firebase/auth');
    const auth = await openAuth({ projectId: stack.projectId, apiKey: 'demo' });
    connectAuthEmulator(auth, `http://${LOOPBACK}:${stack.ports.auth}`, {
      disableWarnings: true,
    });
    return auth;
  }
  return createCloud(openEmulatedAuth, functionsUrlOf(stack));
}
