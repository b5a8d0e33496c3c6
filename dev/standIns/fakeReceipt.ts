import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Instant } from '@shiftworth/records';

const FAKE_STORE_KEY = utf8ToBytes('the fake store');

/** Signed, so that tests can tell a real receipt from an altered one. */
export function fakeReceipt(purchaseId: string, expiresAt: Instant): string {
  const claim = `${purchaseId}.${expiresAt}`;
  return `${claim}.${bytesToHex(hmac(sha256, FAKE_STORE_KEY, utf8ToBytes(claim)))}`;
}

export function verifyFakeReceipt(receipt: string) {
  const [purchaseId = '', expiry] = receipt.split('.');
  const expiresAt = Number(expiry);
  return receipt === fakeReceipt(purchaseId, expiresAt)
    ? { purchaseId, expiresAt }
    : null;
}
