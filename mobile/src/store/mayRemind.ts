import { z } from 'zod';
import type { Reminders } from '../services/reminders';
import type { RecordStore } from './core/recordStore';
import type { Slot } from './core/slot';

const askedSlot: Slot<boolean> = {
  key: 'askedToRemind',
  schema: z.boolean(),
  empty: false,
};

/** Asks for permission only once by itself, since Android would repeat the question after a refusal. */
export async function mayRemind(
  store: RecordStore,
  reminders: Reminders,
): Promise<boolean> {
  if (await reminders.isAllowed()) {
    return true;
  }
  if (await store.read(askedSlot)) {
    return false;
  }
  await store.change(draft => draft.write(askedSlot, true));
  return reminders.askPermission();
}
