import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/storage';
import { changeCountSlot, changedAtSlot } from './changeCountSlot';
import { createDiskReader, readSlots, writeSlots } from './disk';
import { createDraft, type Draft } from './draft';
import { readerOf, type Slot, type SlotReader, type SlotValues } from './slot';

type Work<R> = (draft: Draft) => R | Promise<R>;

export interface RecordStore extends SlotReader {
  clock: Clock;
  /** The slots read so far. It never holds a value that is not on disk. */
  memory: StoreApi<SlotValues>;
  /** For reading a whole history. It adds nothing to `memory`, which every change copies. */
  disk: SlotReader;
  /**
   * Runs changes one after another, and stores each whole or not at all.
   * Resolves once the change is on disk.
   */
  change<R>(work: Work<R>): Promise<R>;
  /** A change that reads from `disk`, and updates in `memory` only what is already there. */
  changeOnDisk<R>(work: Work<R>): Promise<R>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  clock: Clock,
): RecordStore {
  const { memory, reader, remember, refresh } = createCache(storage);
  const disk = createDiskReader(storage);
  let lastChange: Promise<unknown> = Promise.resolve();

  function enqueue<R>(
    work: Work<R>,
    saved: SlotReader,
    onStored: (writes: SlotValues) => void,
  ) {
    async function commit() {
      const { draft, writes, touchesBackup } = createDraft(saved);
      const outcome = await work(draft);
      if (touchesBackup()) {
        await draft.update(changeCountSlot, count => count + 1);
        draft.write(changedAtSlot, clock.now());
      }
      if (writes.size > 0) {
        await writeSlots(storage, writes);
        onStored(writes);
      }
      return outcome;
    }
    const result = lastChange.then(commit, commit);
    lastChange = result;
    return result;
  }

  return {
    ...reader,
    clock,
    memory,
    disk,
    change: work => enqueue(work, reader, remember),
    changeOnDisk: work => enqueue(work, disk, refresh),
  };
}

function createCache(storage: KeyValueStorage) {
  const memory = createStore<SlotValues>(() => new Map());
  let refreshes = 0;

  async function load(slots: Slot<unknown>[]): Promise<SlotValues> {
    const missing = slots.filter(({ key }) => !memory.getState().has(key));
    if (missing.length > 0) {
      const refreshesBefore = refreshes;
      const loaded = await readSlots(storage, missing);
      // A change that finished meanwhile is newer than what was read.
      if (refreshes !== refreshesBefore) {
        return load(slots);
      }
      memory.setState(known => new Map([...loaded, ...known]), true);
    }
    return memory.getState();
  }

  function remember(writes: SlotValues) {
    memory.setState(known => new Map([...known, ...writes]), true);
  }

  function refresh(writes: SlotValues) {
    refreshes++;
    remember(
      new Map([...writes].filter(([key]) => memory.getState().has(key))),
    );
  }

  return { memory, reader: readerOf(load), remember, refresh };
}
