import type { Transaction } from 'firebase-admin/firestore';
import { partsOf } from '../database';
import { backupsOf } from './storedBackup';

/** The files that a kept backup, or one on its way, refers to. */
export async function mediaKeysInUse(
  transaction: Transaction,
  userId: string,
): Promise<Set<string>> {
  const backups = await transaction.get(
    backupsOf(userId).where('state', '!=', 'dropped'),
  );
  const parts = await Promise.all(
    backups.docs.map(({ ref }) =>
      transaction.get(partsOf(ref).select('mediaKeys')),
    ),
  );
  return new Set(
    parts.flatMap(({ docs }) => docs).flatMap(part => part.get('mediaKeys')),
  );
}
