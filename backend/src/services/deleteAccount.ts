import { getFirestore } from 'firebase-admin/firestore';
import { ApiError, type CommunityIds } from '@shiftworth/api';
import { MINUTE } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { accountOf, type User } from './accounts';
import { leaveCommunity } from './community';
import { transact } from './database';
import { purchases } from './entitlements';
import { discardCode } from './signIn/codes';
import { forgetCodeRequests } from './signIn/rateLimits';

const RECENT_SIGN_IN = 5 * MINUTE;

/** Leaves the sign-in for the app to delete, so a failed attempt can be repeated. */
export async function deleteAccount(
  user: User,
  communityIds: CommunityIds | undefined,
  now: Instant,
): Promise<void> {
  if (now - user.signedInAt > RECENT_SIGN_IN) {
    throw new ApiError('recentSignInRequired', 'Sign in again first.');
  }
  if (communityIds) {
    await leaveCommunity(communityIds);
  }
  await discardCode(user.email);
  // Anyone can register an address, and must not lift its limit that way.
  if (user.emailVerified) {
    await forgetCodeRequests(user.email);
  }

  // The record goes before what lies under it, which stops further uploads.
  const account = accountOf(user.userId);
  await transact(async transaction => {
    const bound = await transaction.get(
      purchases().where('userId', '==', user.userId),
    );
    bound.forEach(({ ref }) => transaction.delete(ref));
    transaction.delete(account);
  });
  await getFirestore().recursiveDelete(account);
}
