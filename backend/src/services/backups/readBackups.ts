import {
  ApiError,
  type BackupSummary,
  type ReplyOf,
  type RequestOf,
} from '@shiftworth/api';
import { partsOf } from '../database';
import { backupsOf, keptAmong, type BackupPart } from './storedBackup';

export async function listBackups(userId: string): Promise<BackupSummary[]> {
  const { docs } = await backupsOf(userId).get();
  return keptAmong(docs).map(({ summary }) => summary);
}

export async function readBackupPart(
  userId: string,
  { revision, index }: RequestOf<'backupPull'>,
): Promise<ReplyOf<'backupPull'>> {
  const ref = backupsOf(userId).doc(revision);
  const backup = (await ref.get()).data();
  const part = (await partsOf<BackupPart>(ref).doc(String(index)).get()).data();
  if (backup?.state !== 'kept' || !part) {
    throw new ApiError('notFound', 'There is no such backup or part.');
  }
  return { data: JSON.parse(part.data) };
}
