import { v4 as newId } from 'uuid';
import type { Attachment } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import { undoSlot } from '../backup/undoSlots';
import type { RecordStore } from '../core/recordStore';
import { entrySlot } from './entrySlots';

const EXTENSIONS = { photo: 'jpg', audio: 'm4a' };

/** Makes an attachment of a temporary file. */
export async function keepAttachment(
  files: AttachmentFiles,
  temporaryUri: string,
  { kind, durationSec }: Pick<Attachment, 'kind' | 'durationSec'>,
): Promise<Attachment> {
  const id = newId();
  const localPath = `${id}.${EXTENSIONS[kind]}`;
  await files.keep(temporaryUri, localPath);
  return {
    id,
    kind,
    localPath,
    durationSec,
    remoteKey: null,
    uploadState: 'pending',
  };
}

/** Removes these attachments' files, except those that the entry on disk holds or that undoing a restore needs. */
export async function removeUnusedFiles(
  store: RecordStore,
  files: AttachmentFiles,
  entryId: string,
  attachments: Attachment[],
): Promise<void> {
  // As a change, the read waits for any save that is under way.
  const stored = await store.change(draft => draft.read(entrySlot(entryId)));
  const held = new Set(stored?.attachments.map(({ id }) => id));
  const undo = await store.read(undoSlot);
  const unused = attachments.filter(
    ({ id, localPath }) =>
      !held.has(id) && !undo?.fileNames.includes(localPath),
  );
  try {
    await Promise.all(unused.map(({ localPath }) => files.remove(localPath)));
  } catch (cause) {
    throw new Failure('diary.filesLeft', cause);
  }
}
