import type { ParseKeys } from 'i18next';
import { ApiError, type ApiErrorCode } from '@shiftworth/api';
import { Failure } from '../../i18n/Failure';

const API_CODES: Record<string, ApiErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
};

const TEXT_KEYS: Record<string, ParseKeys> = {
  'auth/invalid-credential': 'account.refusals.wrongPassword',
  'auth/wrong-password': 'account.refusals.wrongPassword',
  'auth/user-not-found': 'account.refusals.wrongPassword',
  'auth/email-already-in-use': 'account.refusals.emailInUse',
  'auth/user-disabled': 'account.refusals.disabled',
  'auth/weak-password': 'account.refusals.weakPassword',
  'auth/password-does-not-meet-requirements': 'account.refusals.weakPassword',
  'auth/invalid-email': 'validation.emailNeeded',
};

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Turns a Firebase error into one that the app has words for. Others pass through. */
export function translateAuthError(error: unknown): unknown {
  const apiCode = API_CODES[codeOf(error)];
  if (apiCode) {
    return new ApiError(apiCode);
  }
  const textKey = TEXT_KEYS[codeOf(error)];
  return textKey ? new Failure(textKey, error) : error;
}

/** A reset must not tell anyone which addresses have an account. */
export function ignoreUnknownUser(error: unknown): void {
  if (codeOf(error) !== 'auth/user-not-found') {
    throw error;
  }
}
