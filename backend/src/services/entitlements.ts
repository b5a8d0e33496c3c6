import { ApiError } from '@shiftworth/api';
import {
  isPremiumAt,
  type Entitlement,
  type Instant,
} from '@shiftworth/records';
import { accountOf, type Account, type User } from './accounts';
import { collection, hashedId, transact } from './database';

interface Purchase {
  /** The same for every renewal of a subscription. */
  purchaseId: string;
  expiresAt: Instant;
}

/** Resolves to null if the store disowns the receipt, and rejects if the store cannot be asked. */
export type VerifyReceipt = (receipt: string) => Promise<Purchase | null>;

export function purchases() {
  return collection<{ userId: string }>('purchases');
}

export async function readEntitlement(
  userId: string,
  now: Instant,
): Promise<Entitlement> {
  return entitlementOf((await accountOf(userId).get()).data(), now);
}

export async function claimEntitlement(
  { userId, email }: Pick<User, 'userId' | 'email'>,
  purchase: Purchase | null,
  now: Instant,
): Promise<Entitlement> {
  if (!purchase) {
    throw new ApiError('badReceipt', 'The receipt could not be verified.');
  }
  const binding = purchases().doc(hashedId(purchase.purchaseId));

  return transact(async transaction => {
    const owner = (await transaction.get(binding)).data();
    if (owner && owner.userId !== userId) {
      throw new ApiError('receiptInUse', 'Another account has this purchase.');
    }
    const before = (await transaction.get(accountOf(userId))).data();
    const account = {
      email,
      premium: true,
      premiumExpiresAt: Math.max(
        purchase.expiresAt,
        before?.premiumExpiresAt ?? 0,
      ),
    };
    transaction.set(binding, { userId });
    transaction.set(accountOf(userId), account, { merge: true });
    return entitlementOf(account, now);
  });
}

function entitlementOf(
  account: Account | undefined,
  now: Instant,
): Entitlement {
  const expiresAt = account?.premium
    ? (account.premiumExpiresAt ?? null)
    : null;
  return { premium: isPremiumAt(expiresAt, now), expiresAt };
}
