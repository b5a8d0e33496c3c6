import {
  ApiError,
  ENDPOINTS,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@shiftworth/api';
import { isPremiumAt, type Instant } from '@shiftworth/records';
import { verifyFakeReceipt } from '../fakeReceipt';
import type { Handlers } from './handlers';
import { createMemoryBackups } from './memoryBackups';
import { createMemoryCommunity } from './memoryCommunity';

export interface MemoryUser {
  userId: string;
  email: string;
  password?: string;
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** Stands in for the backend in screen tests. The real one is tested against the emulators. */
export function createMemoryServer(now: () => Instant) {
  const community = createMemoryCommunity();
  const accounts = new Map<string, Handlers>();
  const buyerOfPurchase = new Map<string, string>();

  function openAccount(userId: string): Handlers {
    let expiresAt: Instant | null = null;
    const handlers: Handlers = {
      ...createMemoryBackups(now),
      ...community.handlersForAccount(),
      requestCode: notThroughASession,
      verifyCode: notThroughASession,
      getEntitlement: () => ({
        premium: isPremiumAt(expiresAt, now()),
        expiresAt,
      }),
      claimEntitlement({ receipt }) {
        const purchase = verifyFakeReceipt(receipt);
        if (!purchase) {
          throw new ApiError('badReceipt');
        }
        if ((buyerOfPurchase.get(purchase.purchaseId) ?? userId) !== userId) {
          throw new ApiError('receiptInUse');
        }
        buyerOfPurchase.set(purchase.purchaseId, userId);
        expiresAt = purchase.expiresAt;
        return handlers.getEntitlement({});
      },
      deleteAccount({ communityIds }) {
        accounts.delete(userId);
        return communityIds ? handlers.leaveCommunity(communityIds) : {};
      },
    };
    accounts.set(userId, handlers);
    return handlers;
  }

  return {
    community,
    accounts,
    users: new Map<string, MemoryUser>(),
    /** The last thing mailed to each address. */
    mail: new Map<string, string>(),
    /** Tests wrap this to record, fail or cut off requests. */
    async handle<Name extends EndpointName>(
      userId: string,
      name: Name,
      request: RequestOf<Name>,
    ): Promise<ReplyOf<Name>> {
      const handlers = accounts.get(userId) ?? openAccount(userId);
      ENDPOINTS[name].request.parse(request);
      if (
        ENDPOINTS[name].access === 'premium' &&
        !handlers.getEntitlement({}).premium
      ) {
        throw new ApiError('premiumRequired');
      }
      return handlers[name](request);
    },
  };
}

function notThroughASession(): never {
  throw new Error('Sign-in codes go through the auth service.');
}
