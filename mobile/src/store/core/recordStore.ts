import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/storage';
import { readSlots, writeSlots } from './disk';
import { createDraft, type Draft } from './draft';
import { valueIn, type Slot, type SlotReader, type SlotValues } from './slot';

export interface RecordStore extends SlotReader {
  clock: Clock;
  /** The slots read so far. It never holds a value that is not on disk. */
  memory: StoreApi<SlotValues>;
  /**
   * Runs changes one after another, and stores each whole or not at all.
   * Resolves once the change is on disk.
   */
  change<R>(work: (draft: Draft) => R | Promise<R>): Promise<R>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  clock: Clock,
): RecordStore {
  const memory = createStore<SlotValues>(() => new Map());
  let lastChange: Promise<unknown> = Promise.resolve();

  async function load(slots: Slot<unknown>[]) {
    const missing = slots.filter(({ key }) => !memory.getState().has(key));
    if (missing.length > 0) {
      const loaded = await readSlots(storage, missing);
      // A change that finished meanwhile is newer than what was read.
      memory.setState(known => new Map([...loaded, ...known]), true);
    }
    return memory.getState();
  }

  async function read<T>(slot: Slot<T>) {
    return valueIn(await load([slot]), slot);
  }

  async function readAll<T>(slots: Slot<T>[]) {
    const values = await load(slots);
    return slots.map(slot => valueIn(values, slot));
  }

  async function commit<R>(work: (draft: Draft) => R | Promise<R>) {
    const { draft, writes } = createDraft({ read, readAll });
    const result = await work(draft);
    if (writes.size > 0) {
      await writeSlots(storage, writes);
      memory.setState(known => new Map([...known, ...writes]), true);
    }
    return result;
  }

  function change<R>(work: (draft: Draft) => R | Promise<R>) {
    const start = () => commit(work);
    const result = lastChange.then(start, start);
    lastChange = result;
    return result;
  }

  return { clock, memory, read, readAll, change };
}
