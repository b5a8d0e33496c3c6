import type { z } from 'zod';

/** One key in storage, and the shape of what it holds. */
export interface Slot<T> {
  key: string;
  schema: z.ZodType<T>;
  /** The value until something is written. */
  empty: T;
  /** Backups hold it, so writing it counts as a change. */
  isBackedUp?: true;
  /** Whether screens can use a value beside the launch slots. If not, it is reported as unreadable. */
  isUsable?(value: T, valueOf: <Other>(slot: Slot<Other>) => Other): boolean;
}

export interface SlotReader {
  read<T>(slot: Slot<T>): Promise<T>;
  readAll<T>(slots: Slot<T>[]): Promise<T[]>;
}

export type SlotEntries = ReadonlyMap<string, unknown>;
export type SlotValues = Pick<SlotEntries, 'has' | 'get'>;

export function valueIn<T>(values: SlotValues, slot: Slot<T>): T {
  // Only values that passed the slot's schema are ever put under its key.
  return values.has(slot.key) ? (values.get(slot.key) as T) : slot.empty;
}

export function readerOf(
  load: (slots: Slot<unknown>[]) => Promise<SlotValues>,
): SlotReader {
  return {
    read: async slot => valueIn(await load([slot]), slot),
    async readAll(slots) {
      const values = await load(slots);
      return slots.map(slot => valueIn(values, slot));
    },
  };
}
