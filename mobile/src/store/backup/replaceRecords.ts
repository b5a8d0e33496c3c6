import { Failure } from '../../i18n/Failure';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import type { SlotReader } from '../core/slot';
import { fileNamesOf, mediaKeysOf } from '../diary/attachmentsOf';
import { removeStrayFiles } from '../diary/removeStrayFiles';
import { backupSlot } from './backupSlot';
import { markAllFiles } from './cloudFiles';
import { addPart, partsOf } from './parts';
import {
  emptySnapshot,
  readSnapshot,
  writeSnapshot,
  type Snapshot,
} from './snapshot';
import { undoPartSlot, undoPartSlots, undoSlot, type Undo } from './undoSlots';

/** Makes one all-or-nothing change, and in the same write sets the records aside as they were. */
export async function replaceRecords(
  store: RecordStore,
  files: AttachmentFiles,
  replacedBy: Undo['replacedBy'],
  work: (draft: Draft) => Promise<void>,
): Promise<void> {
  const olderFiles = await store.changeDespiteDamage(async draft => {
    const before = await readSnapshot(draft);
    const backupState = await draft.read(backupSlot);
    const olderUndo = await draft.read(undoSlot);
    await work(draft);

    undoPartSlots(olderUndo).forEach(slot => draft.write(slot, ''));
    // A phone that was never set up has nothing to go back to.
    if (before.settings.length > 0) {
      setAside(draft, before, {
        replacedBy,
        replacedAt: store.clock.now(),
        backupState,
      });
    }
    return olderUndo?.fileNames ?? [];
  });
  try {
    await removeStrayFiles(store, files, olderFiles);
  } catch (cause) {
    throw new Failure('backup.restore.filesLeft', cause);
  }
}

/** Swaps the records with those set aside, so that an undo can itself be taken back. */
export async function undoReplacement(
  store: RecordStore,
  files: AttachmentFiles,
) {
  const undo = await store.disk.read(undoSlot);
  if (!undo) {
    return;
  }
  const replacedBy = undo.replacedBy === 'undo' ? 'restore' : 'undo';
  await replaceRecords(store, files, replacedBy, async draft => {
    await writeSnapshot(draft, await readSetAside(draft));
    // These records have not seen the cloud's backups since, and must not overwrite them unasked.
    draft.write(backupSlot, undo.backupState);
    await markAllFiles(draft, { uploadState: 'pending' });
  });
}

export async function readSetAside(reader: SlotReader): Promise<Snapshot> {
  const snapshot = emptySnapshot();
  const parts = await reader.readAll(
    undoPartSlots(await reader.read(undoSlot)),
  );
  parts.forEach(data => addPart(snapshot, data));
  return snapshot;
}

function setAside(
  draft: Draft,
  snapshot: Snapshot,
  occasion: Pick<Undo, 'replacedBy' | 'replacedAt' | 'backupState'>,
) {
  const parts = [...partsOf(snapshot)];
  parts.forEach(({ data }, index) => draft.write(undoPartSlot(index), data));
  draft.write(undoSlot, {
    ...occasion,
    shiftCount: snapshot.shifts.length,
    parts: parts.length,
    fileNames: fileNamesOf(snapshot.diaryEntries),
    mediaKeys: mediaKeysOf(snapshot.diaryEntries),
  });
}
