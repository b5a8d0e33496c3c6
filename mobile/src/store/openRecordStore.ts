import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/storage';
import { refuseNewerFormat } from './core/disk';
import { createRecordStore, type RecordStore } from './core/recordStore';
import { LAUNCH_SLOTS } from './launchSlots';

export async function openRecordStore(
  storage: KeyValueStorage,
  clock: Clock,
): Promise<RecordStore> {
  await refuseNewerFormat(storage);
  const store = createRecordStore(storage, clock);
  await store.readAll(LAUNCH_SLOTS);
  return store;
}
