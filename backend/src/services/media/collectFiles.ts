import type { Instant } from '@shiftworth/records';
import { mediaKeysInUse } from '../backups/mediaKeysInUse';
import { sweepDropped, transact } from '../database';
import { filesOf } from './storedFile';

/** Deletes the files that no backup refers to and none is expected to. */
export async function collectFiles(
  userId: string,
  now: Instant,
): Promise<void> {
  const files = filesOf(userId);
  await transact(async transaction => {
    const due = await transaction.get(
      files.where('sparedUntil', '<=', now).select(),
    );
    if (due.empty) {
      return;
    }
    const inUse = await mediaKeysInUse(transaction, userId);
    for (const { ref } of due.docs.filter(({ id }) => !inUse.has(id))) {
      transaction.update(ref, { state: 'dropped' });
    }
  });
  await sweepDropped(files);
}

/** Deletes a file now, or else leaves it to go with the last backup that refers to it. */
export async function removeFile(
  userId: string,
  key: string,
  now: Instant,
): Promise<void> {
  const files = filesOf(userId);
  await transact(async transaction => {
    const { exists, ref } = await transaction.get(files.doc(key));
    if (exists) {
      const inUse = await mediaKeysInUse(transaction, userId);
      transaction.update(
        ref,
        inUse.has(key) ? { sparedUntil: now } : { state: 'dropped' },
      );
    }
  });
  await sweepDropped(files);
}
