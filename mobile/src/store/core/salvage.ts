import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import { readSlots } from './disk';
import type { Draft } from './draft';
import { readerOf, valueIn, type Slot, type SlotValues } from './slot';

/** How many unreadable values have been kept aside. */
export const damagedCountSlot: Slot<number> = {
  key: 'damaged/count',
  schema: z.int(),
  empty: 0,
};

const damagedSchema = z
  .object({ key: z.string(), text: z.string() })
  .nullable();

function damagedSlot(index: number): Slot<z.infer<typeof damagedSchema>> {
  return { key: `damaged/${index}`, schema: damagedSchema, empty: null };
}

/** Reads past damage: an unreadable slot counts as its `remembered` value, or else as empty. */
export function createSalvage(
  storage: KeyValueStorage,
  remembered: SlotValues,
) {
  const damaged = new Map<string, { slot: Slot<unknown>; text: string }>();

  function standIn(slot: Slot<unknown>, text: string) {
    damaged.set(slot.key, { slot, text });
    return valueIn(remembered, slot);
  }

  /** Makes each damaged slot readable again, and keeps its old text under a key of its own. */
  async function keepAside(draft: Draft) {
    for (const { slot, text } of damaged.values()) {
      const count = await draft.read(damagedCountSlot);
      draft.write(damagedSlot(count), { key: slot.key, text });
      draft.write(damagedCountSlot, count + 1);
      draft.write(slot, await draft.read(slot));
    }
  }

  return {
    reader: readerOf(slots => readSlots(storage, slots, standIn)),
    keepAside,
  };
}
