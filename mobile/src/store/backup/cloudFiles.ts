import { isApiError } from '@shiftworth/api';
import type { Attachment } from '@shiftworth/records';
import type { CloudSession } from '../../services/cloud';
import type { MediaStore } from '../../services/cloud/mediaStore';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { entrySlot } from '../diary/entrySlots';
import { putEntry, readAllEntries } from '../diary/storedEntries';
import { changeAsOwner } from './backupOwner';
import { cloudFilesSlot } from './backupSlot';
import { undoSlot } from './undoSlots';

type UploadFields = Partial<Pick<Attachment, 'remoteKey' | 'uploadState'>>;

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
