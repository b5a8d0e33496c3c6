import type { Auth as FirebaseAuth, UserCredential } from 'firebase/auth';
import { ApiError, type Api } from '@shiftworth/api';
import { ignoreUnknownUser, translateAuthError } from './authErrors';

export interface User {
  userId: string;
  email: string;
}

export interface Auth {
  createAccount(email: string, password: string): Promise<User>;
  signIn(email: string, password: string): Promise<User>;
  sendCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<User>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  deleteUser(): Promise<void>;
  /** Reports who is signed in, now and on each change. Resolves to a function that stops it. */
  watch(onChange: (userId: string | null) => void): Promise<() => void>;
}

type Sdk = typeof import('firebase/auth');

export function createFirebaseAuth(
  openAuth: () => Promise<FirebaseAuth>,
  api: Api,
) {
  let opening: Promise<FirebaseAuth> | undefined;

  /** Firebase loads on first use, so it is never on the path to the first screen. */
  async function call<T>(
    work: (sdk: Sdk, auth: FirebaseAuth) => T | Promise<T>,
  ): Promise<T> {
    opening ??= openAuth();
    try {
      return await work(await import('firebase/auth'), await opening);
    } catch (error) {
      throw translateAuthError(error);
    }
  }

  const service: Auth = {
    createAccount: (email, password) =>
      call((sdk, auth) =>
        sdk.createUserWithEmailAndPassword(auth, email, password),
      ).then(userOf),
    signIn: (email, password) =>
      call((sdk, auth) =>
        sdk.signInWithEmailAndPassword(auth, email, password),
      ).then(userOf),
    async sendCode(email) {
      await api('requestCode', { email });
    },
    async signInWithCode(email, code) {
      const { customToken } = await api('verifyCode', { email, code });
      return userOf(
        await call((sdk, auth) => sdk.signInWithCustomToken(auth, customToken)),
      );
    },
    sendPasswordReset: email =>
      call((sdk, auth) =>
        sdk.sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser),
      ),
    signOut: () => call((sdk, auth) => sdk.signOut(auth)),
    deleteUser: () =>
      call(async (sdk, auth) => sdk.deleteUser(await signedInUser(auth))),
    watch: onChange =>
      call((sdk, auth) =>
        sdk.onAuthStateChanged(auth, user => onChange(user?.uid ?? null)),
      ),
  };

  const idTokenOf = (userId: string) =>
    call(async (_, auth) => {
      const user = await signedInUser(auth);
      if (user.uid !== userId) {
        throw new ApiError('unauthenticated');
      }
      return user.getIdToken();
    });

  return { auth: service, idTokenOf };
}

async function signedInUser(auth: FirebaseAuth) {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new ApiError('unauthenticated');
  }
  return auth.currentUser;
}

function userOf({ user }: UserCredential): User {
  return { userId: user.uid, email: user.email ?? '' };
}
