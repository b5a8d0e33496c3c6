import type { RecordStore } from '../core/recordStore';
import { acceptRevision } from './backupOwner';
import { markAllFiles } from './cloudFiles';
import { forgetCloudCopies } from './leaveCloud';

/** The user agrees that this phone's records go to another account. */
export function agreeToAccount(store: RecordStore, userId: string) {
  return store.changeOnDisk(draft => forgetCloudCopies(draft, userId));
}

/** The user agrees that this phone's records take over from a backup made elsewhere. */
export function agreeToOverwrite(store: RecordStore, revision: string) {
  return store.changeOnDisk(async draft => {
    await acceptRevision(draft, revision);
    // The other phone may have removed files that this one still holds.
    await markAllFiles(draft, { uploadState: 'pending' });
  });
}
