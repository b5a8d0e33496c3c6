import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/storage';
import { createCache } from './cache';
import { changeCountSlot, changedAtSlot } from './changeCountSlot';
import { createDiskReader, writeSlots } from './disk';
import { createDraft, type Draft } from './draft';
import { createSalvage } from './salvage';
import type { SlotEntries, SlotReader, SlotValues } from './slot';

type Work<R> = (draft: Draft) => R | Promise<R>;

export interface RecordStore extends SlotReader {
  clock: Clock;
  /** The slots read so far. It never holds a value that is not on disk. */
  memory: StoreApi<SlotValues>;
  /** For reading a whole history. It adds nothing to `memory`. */
  disk: SlotReader;
  /**
   * Runs changes one after another, and stores each whole or not at all.
   * Resolves once the change is on disk.
   */
  change<R>(work: Work<R>): Promise<R>;
  /** A change that reads from `disk`, and updates in `memory` only what is already there. */
  changeOnDisk<R>(work: Work<R>): Promise<R>;
  /** A change on disk that reads past unreadable values, and keeps their text aside in the same write. */
  changeDespiteDamage<R>(work: Work<R>): Promise<R>;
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
    onStored: (writes: SlotEntries) => void,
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

  function changeDespiteDamage<R>(work: Work<R>) {
    const salvage = createSalvage(storage, memory.getState());
    async function workAndKeepAside(draft: Draft) {
      const outcome = await work(draft);
      await salvage.keepAside(draft);
      return outcome;
    }
    return enqueue(workAndKeepAside, salvage.reader, refresh);
  }

  return {
    ...reader,
    clock,
    memory,
    disk,
    change: work => enqueue(work, reader, remember),
    changeOnDisk: work => enqueue(work, disk, refresh),
    changeDespiteDamage,
  };
}
