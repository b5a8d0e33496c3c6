import { isApiError } from '@shiftworth/api';
import type { MediaStore } from '../../services/cloud/mediaStore';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { attachmentsOf } from '../diary/attachmentsOf';
import { readAllEntries } from '../diary/storedEntries';
import { backupSlot, cloudFilesSlot } from './backupSlot';
import { fetchFile, markAllFiles } from './cloudFiles';
import { readSetAside } from './replaceRecords';

/** Brings every file onto the phone, with those that undoing a restore would need. */
export async function downloadCloudOnlyFiles(
  store: RecordStore,
  files: AttachmentFiles,
  mediaStore: MediaStore,
): Promise<void> {
  const entries = await readAllEntries(store.disk);
  const { diaryEntries: setAside } = await readSetAside(store.disk);
  for (const attachment of attachmentsOf([...entries, ...setAside])) {
    try {
      await fetchFile(files, mediaStore, attachment);
    } catch (error) {
      // A file that this account does not hold cannot be lost with it.
      if (!isApiError(error, 'notFound')) {
        throw error;
      }
    }
  }
}

/** Leaves the records as if they had never been backed up. Any account but `userId` must still ask for them. */
export async function forgetCloudCopies(
  draft: Draft,
  userId: string,
): Promise<void> {
  draft.write(backupSlot, { ...backupSlot.empty, userId });
  draft.write(cloudFilesSlot, []);
  await markAllFiles(draft, { remoteKey: null, uploadState: 'pending' });
}
