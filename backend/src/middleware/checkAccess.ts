import { getAuth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { ApiError, type Endpoint } from '@shiftworth/api';
import { SECOND } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import type { User } from '../services/accounts';
import { readEntitlement } from '../services/entitlements';
import { isAuthError } from '../services/signIn/isAuthError';

const TOKEN_FAULTS = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];
/** The SDK reports a failed download of Google's keys as an argument error too. */
const KEYS_UNREACHABLE = /Error (fetching public keys|while making request)/;

export async function checkAccess(
  request: Request,
  access: Endpoint['access'],
  now: Instant,
): Promise<User | null> {
  if (access === 'anyone') {
    return null;
  }
  const user = await userOf(request);
  if (
    access === 'premium' &&
    !(await readEntitlement(user.userId, now)).premium
  ) {
    throw new ApiError('premiumRequired', 'This needs premium.');
  }
  return user;
}

async function userOf(request: Request): Promise<User> {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'Send a Bearer ID token.');
  }
  try {
    const checkRevoked = true;
    const token = await getAuth().verifyIdToken(idToken, checkRevoked);
    return {
      userId: token.uid,
      email: token.email?.toLowerCase() ?? '',
      emailVerified: token.email_verified ?? false,
      signedInAt: token.auth_time * SECOND,
    };
  } catch (error) {
    throw isTokenFault(error)
      ? new ApiError('unauthenticated', 'Sign in again.')
      : error;
  }
}

/** A 401 signs the user out, so an outage of Firebase Auth must not look like one. */
function isTokenFault(error: unknown): boolean {
  return (
    isAuthError(error, ...TOKEN_FAULTS) && !KEYS_UNREACHABLE.test(String(error))
  );
}
