import { v4 as newId } from 'uuid';
import { isApiError, type BackupSummary } from '@shiftworth/api';
import { FORMAT_VERSION } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { CloudSession } from '../../services/cloud';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import { changeCountSlot } from '../core/changeCountSlot';
import type { RecordStore } from '../core/recordStore';
import { mediaKeysOf } from '../diary/attachmentsOf';
import {
  acceptRevision,
  changeAsOwner,
  claimRecords,
  reviseBackupState,
} from './backupOwner';
import { backupSlot } from './backupSlot';
import { releaseFilesExcept } from './cloudFiles';
import { isCoherent } from './isCoherent';
import { partsOf } from './parts';
import { readSnapshot, type Snapshot } from './snapshot';
import { uploadFiles } from './uploadFiles';

export interface PushOutcome {
  /** The cloud's current backup, if this phone has never seen it. It was left alone. */
  conflict?: BackupSummary;
  /** Why a file was left out of a backup that was otherwise made. */
  fileError?: unknown;
}

export async function pushBackup(
  store: RecordStore,
  files: AttachmentFiles,
  session: CloudSession,
  onProgress: (share: number) => void,
): Promise<PushOutcome> {
  await store.change(draft => claimRecords(draft, session.userId));
  const { current, conflict, last } = await compareWithCloud(store, session);
  if (conflict) {
    return { conflict };
  }
  const fileErrors = await uploadFiles(store, files, session, share =>
    onProgress(share / 2),
  );
  const { snapshot, changeCount } = await takeSnapshot(store);
  // A copy of the current backup would only push an older one out.
  const isCurrent =
    last && last.revision === current && last.changeCount === changeCount;
  const revision = isCurrent ? last.revision : newId();
  if (!isCurrent) {
    try {
      await send(store, session, snapshot, revision, current, share =>
        onProgress((1 + share) / 2),
      );
    } catch (error) {
      const rival =
        isApiError(error, 'backupConflict') &&
        (await compareWithCloud(store, session)).conflict;
      if (!rival) {
        throw error;
      }
      return { conflict: rival };
    }
  }
  await changeAsOwner(store, session.userId, draft =>
    reviseBackupState(draft, {
      knownRevisions: [revision],
      last: { revision, changeCount, at: store.clock.now() },
      failedFiles: fileErrors.length,
    }),
  );
  await releaseFilesExcept(store, session, mediaKeysOf(snapshot.diaryEntries));
  return { fileError: fileErrors[0] };
}

async function compareWithCloud(
  store: RecordStore,
  { userId, api }: CloudSession,
) {
  const { knownRevisions, last } = await changeAsOwner(store, userId, draft =>
    draft.read(backupSlot),
  );
  const [newest] = (await api('backupList', {})).backups;
  return {
    last,
    current: newest?.revision ?? null,
    conflict:
      newest && !knownRevisions.includes(newest.revision) ? newest : undefined,
  };
}

/** Reads without holding up changes, and starts again if one came in between. */
async function takeSnapshot(
  store: RecordStore,
): Promise<{ snapshot: Snapshot; changeCount: number }> {
  const countChanges = () => store.change(draft => draft.read(changeCountSlot));
  const changeCount = await countChanges();
  const snapshot = await readSnapshot(store.disk);
  if ((await countChanges()) !== changeCount) {
    return takeSnapshot(store);
  }
  // A backup that could not be restored must not push out one that can.
  if (!isCoherent(snapshot)) {
    throw new Failure('failures.unreadable');
  }
  return { snapshot, changeCount };
}

async function send(
  store: RecordStore,
  { userId, api }: CloudSession,
  snapshot: Snapshot,
  revision: string,
  baseRevision: string | null,
  onProgress: (share: number) => void,
) {
  let parts = 0;
  let sent = 0;
  for (const { share, ...part } of partsOf(snapshot)) {
    await api('backupPush', {
      step: 'part',
      revision,
      index: parts++,
      ...part,
    });
    sent += share;
    onProgress(sent);
  }
  // Noted first, because the commit may succeed and its reply be lost.
  await changeAsOwner(store, userId, draft => acceptRevision(draft, revision));
  await api('backupPush', {
    step: 'commit',
    revision,
    baseRevision,
    parts,
    formatVersion: FORMAT_VERSION,
    shiftCount: snapshot.shifts.length,
  });
}
