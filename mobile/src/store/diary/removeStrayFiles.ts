import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import { undoSlot } from '../backup/undoSlots';
import type { RecordStore } from '../core/recordStore';
import { damagedCountSlot } from '../core/salvage';
import { fileNamesOf } from './attachmentsOf';
import { readAllEntries } from './storedEntries';

/** Removes those of these files that no entry holds and that undoing a restore does not need. */
export async function removeStrayFiles(
  store: RecordStore,
  files: AttachmentFiles,
  names: string[],
): Promise<void> {
  if (names.length === 0) {
    return;
  }
  const strays = await store.changeOnDisk(async draft => {
    // Any file might belong to a record that could not be read.
    if ((await draft.read(damagedCountSlot)) > 0) {
      return [];
    }
    const needed = new Set([
      ...fileNamesOf(await readAllEntries(draft)),
      ...((await draft.read(undoSlot))?.fileNames ?? []),
    ]);
    return names.filter(name => !needed.has(name));
  });
  await Promise.all(strays.map(name => files.remove(name)));
}
