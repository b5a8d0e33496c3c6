import { FirebaseAuthError } from 'firebase-admin/auth';

export function isAuthError(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}
