import { ApiError } from '@shiftworth/api';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { backupSlot, type BackupState } from './backupSlot';

export function reviseBackupState(draft: Draft, change: Partial<BackupState>) {
  return draft.update(backupSlot, state => ({ ...state, ...change }));
}

/** Lets this phone's next backup follow that one. */
export function acceptRevision(draft: Draft, revision: string) {
  return draft.update(backupSlot, state => ({
    ...state,
    knownRevisions: [...state.knownRevisions, revision],
  }));
}

/** The records belong to the first account that signs in on this phone. */
export async function claimRecords(draft: Draft, userId: string) {
  if ((await draft.read(backupSlot)).userId === null) {
    await reviseBackupState(draft, { userId });
  }
}

/** A change that fails unless the records are this account's. It ends a backup that a wipe has overtaken. */
export function changeAsOwner<R>(
  store: RecordStore,
  userId: string,
  work: (draft: Draft) => Promise<R>,
): Promise<R> {
  return store.changeOnDisk(async draft => {
    if ((await draft.read(backupSlot)).userId !== userId) {
      throw new ApiError('unauthenticated');
    }
    return work(draft);
  });
}
