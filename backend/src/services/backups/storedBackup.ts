import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { BackupSummary } from '@shiftworth/api';
import { DAY } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { accountOf } from '../accounts';
import { collection } from '../database';

/** How many unfinished uploads may wait beside the one in hand, and for how long. */
const OTHER_UPLOADS = 2;
const UPLOAD_LIFE = DAY;

type StoredBackup =
  | { state: 'open'; startedAt: Instant }
  | { state: 'kept'; sequence: number; summary: BackupSummary }
  | { state: 'dropped' };

export interface BackupPart {
  /** As JSON, because a part can end in half an emoji, which UTF-8 cannot hold. */
  data: string;
  mediaKeys: string[];
}

type Backups = QueryDocumentSnapshot<StoredBackup>[];

export function backupsOf(userId: string) {
  return collection<StoredBackup>(`${accountOf(userId).path}/backups`);
}

/** Newest first. */
export function keptAmong(backups: Backups) {
  return withRefs(backups)
    .filter(backup => backup.state === 'kept')
    .sort((a, b) => b.sequence - a.sequence);
}

export function abandonedAmong(backups: Backups, now: Instant) {
  return withRefs(backups)
    .filter(backup => backup.state === 'open')
    .sort((a, b) => b.startedAt - a.startedAt)
    .filter(
      ({ startedAt }, place) =>
        place >= OTHER_UPLOADS || now - startedAt > UPLOAD_LIFE,
    );
}

function withRefs(backups: Backups) {
  return backups.map(backup => ({ ...backup.data(), ref: backup.ref }));
}
