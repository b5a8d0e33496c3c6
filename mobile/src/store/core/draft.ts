import { valueIn, type Slot, type SlotReader, type SlotValues } from './slot';

/** A change in the making. It reads its own writes; nobody else sees them yet. */
export interface Draft extends SlotReader {
  write<T>(slot: Slot<T>, value: T): void;
  update<T>(slot: Slot<T>, revise: (current: T) => T): Promise<void>;
}

export function createDraft(saved: SlotReader): {
  draft: Draft;
  writes: SlotValues;
} {
  const writes = new Map<string, unknown>();

  async function read<T>(slot: Slot<T>) {
    return writes.has(slot.key) ? valueIn(writes, slot) : saved.read(slot);
  }

  async function readAll<T>(slots: Slot<T>[]) {
    // One trip to storage for them all, after which each read is from memory.
    await saved.readAll(slots.filter(({ key }) => !writes.has(key)));
    return Promise.all(slots.map(read));
  }

  function write<T>(slot: Slot<T>, value: T) {
    // Parsing on the way in means that nothing is stored that cannot be read back.
    writes.set(slot.key, slot.schema.parse(value));
  }

  async function update<T>(slot: Slot<T>, revise: (current: T) => T) {
    write(slot, revise(await read(slot)));
  }

  return { draft: { read, readAll, write, update }, writes };
}
