import {
  randomBytes,
  randomInt,
  scryptSync,
  timingSafeEqual,
} from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { ApiError } from '@shiftworth/api';
import { MINUTE } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { collection, hashedId, transact } from '../database';

export const CODE_MINUTES = 10;
const DIGITS = 6;
const TRIES = 5;

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  triesLeft: number;
  expiresAt: Timestamp;
}

/** Replaces the address's earlier code. */
export async function issueCode(email: string, now: Instant): Promise<string> {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const salt = randomBytes(16);
  await codeOf(email).set({
    salt,
    hash: hashOf(code, salt),
    triesLeft: TRIES,
    expiresAt: Timestamp.fromMillis(now + CODE_MINUTES * MINUTE),
  });
  return code;
}

export async function redeemCode(
  email: string,
  code: string,
  now: Instant,
): Promise<void> {
  const ref = codeOf(email);
  const accepted = await transact(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (
      !stored ||
      stored.triesLeft <= 0 ||
      now >= stored.expiresAt.toMillis()
    ) {
      return false;
    }
    if (timingSafeEqual(stored.hash, hashOf(code, stored.salt))) {
      transaction.delete(ref);
      return true;
    }
    transaction.update(ref, { triesLeft: stored.triesLeft - 1 });
    return false;
  });
  // Thrown inside the transaction, it would roll back the spent try.
  if (!accepted) {
    throw new ApiError('wrongCode', 'The code is wrong or has expired.');
  }
}

export async function discardCode(email: string): Promise<void> {
  await codeOf(email).delete();
}

function codeOf(email: string) {
  return collection<StoredCode>('signInCodes').doc(hashedId(email));
}

function hashOf(code: string, salt: Buffer): Buffer {
  return scryptSync(code, salt, 32);
}
