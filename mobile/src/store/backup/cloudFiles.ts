import type { Attachment } from '@shiftworth/records';
import type { CloudSession } from '../../services/cloud';
import type { MediaStore } from '../../services/cloud/mediaStore';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { putEntry, readAllEntries } from '../diary/storedEntries';
import { changeAsOwner } from './backupOwner';
import { cloudFilesSlot } from './backupSlot';
import { undoSlot } from './undoSlots';

export type UploadFields = Partial<
  Pick<Attachment, 'remoteKey' | 'uploadState'>
>;

export async function markAllFiles(draft: Draft, fields: UploadFields) {
  for (const entry of await readAllEntries(draft)) {
    const attachments = entry.attachments.map(one => ({ ...one, ...fields }));
    if (attachments.length > 0) {
      await putEntry(draft, { ...entry, attachments });
    }
  }
}

export function noteCloudFiles(draft: Draft, keys: string[]) {
  return draft.update(cloudFilesSlot, noted => [
    ...new Set([...noted, ...keys]),
  ]);
}

/** Lets go of the other files. The server keeps each for as long as a backup refers to it. */
export async function releaseFilesExcept(
  store: RecordStore,
  { userId, mediaStore }: CloudSession,
  keysInUse: string[],
): Promise<void> {
  const undo = await store.disk.read(undoSlot);
  const needed = new Set([...keysInUse, ...(undo?.mediaKeys ?? [])]);
  const noted = await store.disk.read(cloudFilesSlot);
  for (const unused of noted.filter(key => !needed.has(key))) {
    await mediaStore.remove(unused);
  }
  await changeAsOwner(store, userId, draft =>
    draft.update(cloudFilesSlot, keys => keys.filter(key => needed.has(key))),
  );
}

/** Where the attachment's file is, after downloading it if need be. Null if it is nowhere. */
export async function fetchFile(
  files: AttachmentFiles,
  mediaStore: MediaStore | undefined,
  { localPath, remoteKey }: Pick<Attachment, 'localPath' | 'remoteKey'>,
): Promise<string | null> {
  const uri = await files.uriOf(localPath);
  if (uri !== null || remoteKey === null || !mediaStore) {
    return uri;
  }
  await files.write(localPath, await mediaStore.get(remoteKey));
  return files.uriOf(localPath);
}
