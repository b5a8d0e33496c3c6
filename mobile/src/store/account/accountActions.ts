import { Failure } from '../../i18n/Failure';
import type { Services } from '../../services';
import type { Cloud } from '../../services/cloud';
import type { User } from '../../services/cloud/auth';
import { backupSlot } from '../backup/backupSlot';
import {
  downloadCloudOnlyFiles,
  forgetCloudCopies,
} from '../backup/leaveCloud';
import { communitySlot } from '../community/communitySlot';
import type { RecordStore } from '../core/recordStore';
import { accountSlot } from './accountSlot';

export function linkAccount(store: RecordStore, user: User) {
  return store.change(draft =>
    draft.write(accountSlot, { ...user, expired: false }),
  );
}

/** A sign-in as proof of who holds the phone. Only the linked account counts, since anyone can make a new one. */
export async function confirmLinkedAccount(
  store: RecordStore,
  cloud: Cloud,
  user: User,
) {
  if ((await store.read(accountSlot))?.userId !== user.userId) {
    await cloud.auth.signOut();
    throw new Failure('account.refusals.otherAccount');
  }
  await linkAccount(store, user);
}

/** Resolves to whether that user was signed in until now. */
export function expireSession(store: RecordStore, userId: string) {
  // A wipe signs out, and memory would then write the erased account back.
  return store.changeOnDisk(async draft => {
    const account = await draft.read(accountSlot);
    const wasSignedIn = account?.userId === userId && !account.expired;
    if (wasSignedIn) {
      draft.write(accountSlot, { ...account, expired: true });
    }
    return wasSignedIn;
  });
}

export async function signOut(store: RecordStore, cloud: Cloud) {
  await store.change(draft => draft.write(accountSlot, null));
  await cloud.auth.signOut();
}

/** Local data stays. The account stays linked until the last step, so this can be repeated after a failure. */
export async function deleteAccount(
  store: RecordStore,
  cloud: Cloud,
  { files }: Services['media'],
  userId: string,
) {
  const { api, mediaStore } = cloud.sessionOf(userId);
  await downloadCloudOnlyFiles(store, files, mediaStore);
  // From here on, no automatic backup may start.
  await expireSession(store, userId);
  await api('deleteAccount', {
    communityIds: (await store.read(communitySlot))?.ids,
  });
  await store.changeOnDisk(async draft => {
    draft.write(communitySlot, null);
    // Records that belong to another account still have their copies there.
    if ((await draft.read(backupSlot)).userId === userId) {
      await forgetCloudCopies(draft, userId);
    }
  });
  await cloud.auth.deleteUser();
  await store.change(draft => draft.write(accountSlot, null));
}
