import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { ApiError, BACKUP_LIMITS, type RequestOf } from '@shiftworth/api';
import type { Instant } from '@shiftworth/records';
import { requireAccount } from '../accounts';
import { partsOf, sweepDropped, transact } from '../database';
import { abandonedAmong, backupsOf, keptAmong } from './storedBackup';

type Commit = Extract<RequestOf<'backupPush'>, { step: 'commit' }>;

export async function commitBackup(
  userId: string,
  { revision, baseRevision, formatVersion, shiftCount, parts }: Commit,
  now: Instant,
): Promise<void> {
  const backups = backupsOf(userId);
  const backupRef = backups.doc(revision);

  await transact(async transaction => {
    await requireAccount(transaction, userId);
    const { docs } = await transaction.get(backups);
    const kept = keptAmong(docs);
    if (kept.some(({ summary }) => summary.revision === revision)) {
      return;
    }
    const [current] = kept;
    if ((current?.summary.revision ?? null) !== baseRevision) {
      throw new ApiError(
        'backupConflict',
        'baseRevision is not the current backup.',
      );
    }
    await checkComplete(transaction, backupRef, parts);

    transaction.set(backupRef, {
      state: 'kept',
      sequence: (current?.sequence ?? 0) + 1,
      summary: { revision, formatVersion, shiftCount, parts, createdAt: now },
    });
    const others = docs.filter(({ id }) => id !== revision);
    const oldest = kept.slice(BACKUP_LIMITS.keptBackups - 1);
    for (const { ref } of [...oldest, ...abandonedAmong(others, now)]) {
      transaction.set(ref, { state: 'dropped' });
    }
  });
  await sweepDropped(backups);
}

async function checkComplete(
  transaction: Transaction,
  backup: DocumentReference,
  parts: number,
) {
  const { docs } = await transaction.get(partsOf(backup).select());
  if (docs.length !== parts || docs.some(({ id }) => Number(id) >= parts)) {
    throw new ApiError(
      'incompleteBackup',
      `The parts that arrived are not 0 to ${parts - 1}.`,
    );
  }
}
