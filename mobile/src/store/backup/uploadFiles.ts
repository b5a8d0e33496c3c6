import { isApiError } from '@shiftworth/api';
import type { Attachment } from '@shiftworth/records';
import type { CloudSession } from '../../services/cloud';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { entrySlot } from '../diary/entrySlots';
import { readAllEntries } from '../diary/storedEntries';
import { changeAsOwner } from './backupOwner';
import { noteCloudFiles, type UploadFields } from './cloudFiles';

/** Sends the files that are not in the cloud yet. Resolves to an error for each that is now marked `failed`. */
export async function uploadFiles(
  store: RecordStore,
  files: AttachmentFiles,
  { userId, mediaStore }: CloudSession,
  onProgress: (share: number) => void,
): Promise<unknown[]> {
  const waiting = (await readAllEntries(store.disk)).flatMap(entry =>
    entry.attachments
      .filter(({ uploadState }) => uploadState !== 'uploaded')
      .map(attachment => ({ ...attachment, entryId: entry.id })),
  );
  const errors: unknown[] = [];

  async function send({ id, localPath }: Attachment): Promise<UploadFields> {
    try {
      // Without a connection, each file would wait out its own timeout.
      const cutOff = errors.find(error => isApiError(error, 'unreachable'));
      if (cutOff) {
        throw cutOff;
      }
      await mediaStore.put(id, await files.read(localPath));
      return { remoteKey: id, uploadState: 'uploaded' };
    } catch (error) {
      errors.push(error);
      return { uploadState: 'failed' };
    }
  }

  await changeAsOwner(store, userId, draft =>
    noteCloudFiles(
      draft,
      waiting.map(({ id }) => id),
    ),
  );
  for (const [index, attachment] of waiting.entries()) {
    onProgress(index / waiting.length);
    const outcome = (await files.uriOf(attachment.localPath))
      ? await send(attachment)
      : attachment;
    if (outcome.uploadState !== attachment.uploadState) {
      await changeAsOwner(store, userId, draft =>
        markFile(draft, attachment.entryId, attachment.id, outcome),
      );
    }
  }
  return errors;
}

function markFile(
  draft: Draft,
  entryId: string,
  id: string,
  fields: UploadFields,
) {
  return draft.update(
    entrySlot(entryId),
    entry =>
      entry && {
        ...entry,
        attachments: entry.attachments.map(one =>
          one.id === id ? { ...one, ...fields } : one,
        ),
      },
  );
}
