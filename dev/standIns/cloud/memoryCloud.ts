import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { ApiError, type Api } from '@shiftworth/api';
import { Failure } from '../../../mobile/src/i18n/Failure';
import type { Cloud } from '../../../mobile/src/services/cloud';
import type { Auth } from '../../../mobile/src/services/cloud/auth';
import { createCloudMediaStore } from '../../../mobile/src/services/cloud/mediaStore';
import type { Network } from '../../../mobile/src/services/network';
import type { MemoryServer, MemoryUser } from './memoryServer';

/** One phone's connection to a `MemoryServer`. */
export function createMemoryCloud(
  server: MemoryServer,
  network: Network,
): Cloud {
  const signedIn = createStore<MemoryUser | null>(() => null);

  function online<Args extends unknown[], T>(work: (...args: Args) => T) {
    return async (...args: Args) => {
      if (!network.isOnline()) {
        throw new ApiError('unreachable');
      }
      return work(...args);
    };
  }

  function enter(user: MemoryUser) {
    server.users.set(user.email, user);
    signedIn.setState(user, true);
    return { userId: user.userId, email: user.email };
  }

  const auth: Auth = {
    createAccount: online((email, password) => {
      if (server.users.has(email)) {
        throw new Failure('account.refusals.emailInUse');
      }
      return enter({ userId: newId(), email, password });
    }),
    signIn: online((email, password) => {
      const user = server.users.get(email);
      if (!user || user.password !== password) {
        throw new Failure('account.refusals.wrongPassword');
      }
      return enter(user);
    }),
    sendCode: online(email => {
      server.mail.set(
        email,
        String(100_000 + Math.floor(Math.random() * 900_000)),
      );
    }),
    signInWithCode: online((email, code) => {
      if (server.mail.get(email) !== code) {
        throw new ApiError('wrongCode');
      }
      return enter(server.users.get(email) ?? { userId: newId(), email });
    }),
    sendPasswordReset: online(email => {
      server.mail.set(email, 'a reset link');
    }),
    signOut: async () => signedIn.setState(null, true),
    deleteUser: online(() => {
      server.users.delete(signedIn.getState()?.email ?? '');
      signedIn.setState(null, true);
    }),
    async watch(onChange) {
      const report = () => onChange(signedIn.getState()?.userId ?? null);
      report();
      return signedIn.subscribe(report);
    },
  };

  return {
    auth,
    sessionOf(userId) {
      const checkCaller = online(() => {
        if (signedIn.getState()?.userId !== userId) {
          throw new ApiError('unauthenticated');
        }
      });
      const api: Api = async (name, request) => {
        await checkCaller();
        return server.handle(userId, name, request);
      };
      return { userId, api, mediaStore: createCloudMediaStore(api) };
    },
  };
}
