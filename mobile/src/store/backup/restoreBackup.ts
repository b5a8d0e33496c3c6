import type { Api, BackupSummary } from '@shiftworth/api';
import { FORMAT_VERSION } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { CloudSession } from '../../services/cloud';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import { changeCountSlot } from '../core/changeCountSlot';
import type { RecordStore } from '../core/recordStore';
import { mediaKeysOf } from '../diary/attachmentsOf';
import { backupSlot } from './backupSlot';
import { noteCloudFiles } from './cloudFiles';
import { isCoherent } from './isCoherent';
import { addPart } from './parts';
import { replaceRecords } from './replaceRecords';
import { emptySnapshot, writeSnapshot } from './snapshot';

export interface RestoreChoice {
  backup: BackupSummary;
  /** The backups that the user chose it from. */
  shown: BackupSummary[];
}

export async function restoreBackup(
  store: RecordStore,
  files: AttachmentFiles,
  { userId, api }: CloudSession,
  { backup, shown }: RestoreChoice,
  onProgress: (share: number) => void,
): Promise<void> {
  const changeCount = await store.change(draft => draft.read(changeCountSlot));
  const snapshot = await download(api, backup, onProgress);
  await replaceRecords(store, files, 'restore', async draft => {
    if ((await draft.read(changeCountSlot)) !== changeCount) {
      throw new Failure('backup.refusals.changedMeanwhile');
    }
    await writeSnapshot(draft, snapshot);
    await noteCloudFiles(draft, mediaKeysOf(snapshot.diaryEntries));
    draft.write(backupSlot, {
      userId,
      knownRevisions: shown.map(({ revision }) => revision),
      last: {
        revision: backup.revision,
        at: backup.createdAt,
        // The restore is itself a change.
        changeCount: changeCount + 1,
      },
      failedFiles: 0,
    });
  });
}

async function download(
  api: Api,
  { revision, parts, formatVersion, shiftCount }: BackupSummary,
  onProgress: (share: number) => void,
) {
  if (formatVersion > FORMAT_VERSION) {
    throw new Failure('backup.refusals.newer');
  }
  const snapshot = emptySnapshot();
  for (let index = 0; index < parts; index++) {
    addPart(snapshot, (await api('backupPull', { revision, index })).data);
    onProgress((index + 1) / parts);
  }
  if (snapshot.shifts.length !== shiftCount || !isCoherent(snapshot)) {
    throw new Failure('backup.refusals.corrupt');
  }
  return snapshot;
}
