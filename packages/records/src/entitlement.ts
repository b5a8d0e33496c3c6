import type { Instant } from './fields';

export interface Entitlement {
  premium: boolean;
  expiresAt: Instant | null;
  /** The store's proof of the purchase, for the server to verify. */
  receipt?: string;
}

export const NOT_PREMIUM: Entitlement = { premium: false, expiresAt: null };

/** A renewal may not reach a phone that is offline, so premium outlasts its expiry. */
const GRACE_MS = 3 * 86_400_000;

export function isPremiumAt(expiresAt: Instant | null, now: Instant): boolean {
  return expiresAt !== null && now <= expiresAt + GRACE_MS;
}
