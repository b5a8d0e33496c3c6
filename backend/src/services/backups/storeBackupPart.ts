import { ApiError, type RequestOf } from '@shiftworth/api';
import type { Instant } from '@shiftworth/records';
import { requireAccount } from '../accounts';
import { partsOf, sweepDropped, transact } from '../database';
import { abandonedAmong, backupsOf, type BackupPart } from './storedBackup';

type PartRequest = Extract<RequestOf<'backupPush'>, { step: 'part' }>;

export async function storeBackupPart(
  userId: string,
  { revision, index, data, mediaKeys }: PartRequest,
  now: Instant,
): Promise<void> {
  const backups = backupsOf(userId);
  const backupRef = backups.doc(revision);
  const partRef = partsOf<BackupPart>(backupRef).doc(String(index));
  const part = { data: JSON.stringify(data), mediaKeys };

  const isFirstPart = await transact(async transaction => {
    await requireAccount(transaction, userId);
    const backup = (await transaction.get(backupRef)).data();
    if (backup && backup.state !== 'open') {
      const stored = (await transaction.get(partRef)).data();
      if (stored?.data !== part.data) {
        throw new ApiError(
          'backupConflict',
          'This backup can no longer change.',
        );
      }
      return false;
    }
    if (!backup) {
      const { docs } = await transaction.get(backups);
      for (const { ref } of abandonedAmong(docs, now)) {
        transaction.set(ref, { state: 'dropped' });
      }
      transaction.set(backupRef, { state: 'open', startedAt: now });
    }
    transaction.set(partRef, part);
    return !backup;
  });

  if (isFirstPart) {
    await sweepDropped(backups);
  }
}
