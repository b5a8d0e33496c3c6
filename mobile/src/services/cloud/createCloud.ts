import type { Auth as FirebaseAuth } from 'firebase/auth';
import { connectApi } from '@shiftworth/api';
import type { Cloud } from '.';
import { createFirebaseAuth } from './auth';
import { createCloudMediaStore } from './mediaStore';

export function createCloud(
  openAuth: () => Promise<FirebaseAuth>,
  functionsUrl: string,
): Cloud {
  const { auth, idTokenOf } = createFirebaseAuth(
    openAuth,
    connectApi(functionsUrl),
  );
  return {
    auth,
    sessionOf(userId) {
      // The app watches the sign-in, so signing out is what prompts a new one.
      const api = connectApi(functionsUrl, {
        idToken: () => idTokenOf(userId),
        onRejected: auth.signOut,
      });
      return { userId, api, mediaStore: createCloudMediaStore(api) };
    },
  };
}
