import {
  AggregateField,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  ApiError,
  BACKUP_LIMITS,
  type ReplyOf,
  type RequestOf,
} from '@shiftworth/api';
import { DAY } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { requireAccount } from '../accounts';
import { partsOf, sweepDropped, transact } from '../database';
import { filesOf, type StoredFile } from './storedFile';

/** How long an upload waits for a backup to refer to it. */
const AWAITS_BACKUP = 30 * DAY;
/** So that the quota also bounds the number of files. */
const SMALLEST_CHARGE_BYTES = 20_000;

export async function storeFilePart(
  userId: string,
  { key, index, parts, data }: RequestOf<'mediaPut'>,
  now: Instant,
): Promise<void> {
  if (index >= parts) {
    throw new ApiError('badRequest', 'index: must be below parts');
  }
  const ref = filesOf(userId).doc(key);
  const content = Buffer.from(data, 'base64');
  await sweepDropped(filesOf(userId));

  await transact(async transaction => {
    await requireAccount(transaction, userId);
    const before = (await transaction.get(ref)).data();
    const sizes = before?.partBytes ?? Array<number>(parts).fill(0);
    if (before?.state === 'dropped') {
      throw new ApiError(
        'serverFault',
        'The file is being removed. Try again.',
      );
    }
    if (sizes.length !== parts) {
      throw new ApiError('badRequest', `parts: this file has ${sizes.length}`);
    }
    // A whole file never changes, since kept backups may refer to it.
    if (before?.state === 'whole') {
      transaction.set(ref, fileOf(sizes, now));
      return;
    }
    const file = fileOf(sizes.with(index, content.length), now);
    await checkQuota(transaction, userId, file.bytes - (before?.bytes ?? 0));
    transaction.set(ref, file);
    transaction.set(partOf(ref, index), { data: content });
  });
}

export async function readFilePart(
  userId: string,
  { key, index }: RequestOf<'mediaGet'>,
): Promise<ReplyOf<'mediaGet'>> {
  const ref = filesOf(userId).doc(key);
  const file = (await ref.get()).data();
  const part = (await partOf(ref, index).get()).data();
  if (file?.state !== 'whole' || !part) {
    throw new ApiError('notFound', 'There is no such file or part.');
  }
  return { data: part.data.toString('base64'), parts: file.partBytes.length };
}

function fileOf(partBytes: number[], now: Instant): StoredFile {
  const bytes = partBytes.reduce((sum, size) => sum + size, 0);
  return {
    state: partBytes.includes(0) ? 'open' : 'whole',
    partBytes,
    bytes: Math.max(bytes, SMALLEST_CHARGE_BYTES),
    sparedUntil: now + AWAITS_BACKUP,
  };
}

async function checkQuota(
  transaction: Transaction,
  userId: string,
  addedBytes: number,
) {
  const { mediaBytes } = BACKUP_LIMITS;
  const used = await transaction.get(
    filesOf(userId).aggregate({ bytes: AggregateField.sum('bytes') }),
  );
  if (used.data().bytes + addedBytes > mediaBytes) {
    throw new ApiError(
      'quotaExceeded',
      `An account holds ${mediaBytes} bytes of files.`,
    );
  }
}

function partOf(file: DocumentReference, index: number) {
  return partsOf<{ data: Buffer }>(file).doc(String(index));
}
