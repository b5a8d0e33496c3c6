import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { Failure } from '../../i18n/Failure';
import type { Keystore } from '../../services/keystore';

export const PIN_LENGTH = { min: 4, max: 6 };

// About half a second without a JIT, which is as long as an unlock may take.
const ROUNDS = 5000;
const SALT_BYTES = 16;

const storedPinSchema = z.object({
  length: z.int().min(PIN_LENGTH.min).max(PIN_LENGTH.max),
  salt: z.string(),
  rounds: z.int().positive(),
  hash: z.string(),
});

export type StoredPin = z.infer<typeof storedPinSchema>;

export async function storePin(keystore: Keystore, pin: string) {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  const hash = await hashOf(pin, salt, ROUNDS);
  const stored: StoredPin = { length: pin.length, salt, rounds: ROUNDS, hash };
  try {
    await keystore.write(JSON.stringify(stored));
  } catch (cause) {
    throw new Failure('lock.notStored', cause);
  }
}

/** Rejects when the keystore holds no PIN that can be read. */
export async function readStoredPin(keystore: Keystore): Promise<StoredPin> {
  const text = await keystore.read();
  return storedPinSchema.parse(text && JSON.parse(text));
}

export async function matchesPin(
  { salt, rounds, hash }: StoredPin,
  pin: string,
) {
  return (await hashOf(pin, salt, rounds)) === hash;
}

async function hashOf(pin: string, salt: string, rounds: number) {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds }));
}
