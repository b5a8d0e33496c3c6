import type { Transaction } from 'firebase-admin/firestore';
import { ApiError } from '@shiftworth/api';
import type { Instant, LocalDate } from '@shiftworth/records';
import { collection } from './database';

/** Who is calling, taken from the ID token alone. */
export interface User {
  userId: string;
  email: string;
  emailVerified: boolean;
  signedInAt: Instant;
}

export interface Account {
  email?: string;
  premium?: boolean;
  premiumExpiresAt?: Instant;
  /** The recent weeks in which the account has been counted. */
  communityWeeks?: LocalDate[];
  /** Read by firestore.rules. */
  signInsValidFrom?: Instant;
}

export function accountOf(userId: string) {
  return collection<Account>('accounts').doc(userId);
}

/** Stops a write that was already under way when its account was deleted. */
export async function requireAccount(
  transaction: Transaction,
  userId: string,
): Promise<Account> {
  const account = (await transaction.get(accountOf(userId))).data();
  if (!account) {
    throw new ApiError('premiumRequired', 'The account has been deleted.');
  }
  return account;
}
