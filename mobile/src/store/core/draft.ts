import { valueIn, type Slot, type SlotReader, type SlotEntries } from './slot';

/** A change in the making. It reads its own writes; nobody else sees them yet. */
export interface Draft extends SlotReader {
  write<T>(slot: Slot<T>, value: T): void;
  update<T>(slot: Slot<T>, revise: (current: T) => T): Promise<void>;
}

export function createDraft(saved: SlotReader): {
  draft: Draft;
  writes: SlotEntries;
  touchesBackup(): boolean;
} {
  const writes = new Map<string, unknown>();
  let touchesBackup = false;

  async function read<T>(slot: Slot<T>) {
    return writes.has(slot.key) ? valueIn(writes, slot) : saved.read(slot);
  }

  async function readAll<T>(slots: Slot<T>[]) {
    const unwritten = slots.filter(({ key }) => !writes.has(key));
    const values = await saved.readAll(unwritten);
    const stored = new Map(unwritten.map(({ key }, at) => [key, values[at]]));
    return slots.map(slot =>
      valueIn(writes.has(slot.key) ? writes : stored, slot),
    );
  }

  function write<T>(slot: Slot<T>, value: T) {
    // Parsing on the way in means that nothing is stored that cannot be read back.
    writes.set(slot.key, slot.schema.parse(value));
    touchesBackup ||= slot.isBackedUp === true;
  }

  async function update<T>(slot: Slot<T>, revise: (current: T) => T) {
    write(slot, revise(await read(slot)));
  }

  return {
    draft: { read, readAll, write, update },
    writes,
    touchesBackup: () => touchesBackup,
  };
}
