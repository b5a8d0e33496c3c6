import { Failure } from '../../i18n/Failure';
import type { Services } from '../../services';
import type { RecordStore } from '../core/recordStore';
import { forgetLockSecrets } from './lockActions';

/** Erases all that the app keeps on this phone. The store must be opened afresh afterwards. */
export function wipeLocalData(store: RecordStore, services: Services) {
  // As a change it waits its turn, so no earlier write lands after it.
  return store.change(async () => {
    try {
      await services.reminders.replaceAll([]);
      await services.media.files.removeAll();
      await services.documents.clear();
      await services.cloud?.auth.signOut();
      // This lifts the lock, so anything private has to go before it.
      await services.storage.clear();
      await forgetLockSecrets(services);
    } catch (cause) {
      throw new Failure('lock.forgot.notErased', cause);
    }
  });
}
