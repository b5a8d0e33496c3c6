import { createStore } from 'zustand/vanilla';
import { Failure } from '../../i18n/Failure';
import type { KeyValueStorage } from '../../services/storage';
import { readSlots } from './disk';
import {
  readerOf,
  valueIn,
  type Slot,
  type SlotEntries,
  type SlotValues,
} from './slot';

/** Holds the slots that screens have read. */
export function createCache(storage: KeyValueStorage) {
  const known = new Map<string, unknown>();
  // A new view of the same map tells screens of a change without copying the history.
  const view = (): SlotValues => ({
    has: key => known.has(key),
    get: key => known.get(key),
  });
  const memory = createStore(view);
  let refreshes = 0;

  function remember(entries: Iterable<[string, unknown]>) {
    for (const [key, value] of entries) {
      known.set(key, value);
    }
    memory.setState(view(), true);
  }

  function refresh(writes: SlotEntries) {
    refreshes++;
    remember([...writes].filter(([key]) => known.has(key)));
  }

  async function load(slots: Slot<unknown>[]): Promise<SlotValues> {
    const missing = slots.filter(({ key }) => !known.has(key));
    if (missing.length > 0) {
      const refreshesBefore = refreshes;
      const loaded = await readSlots(storage, missing);
      // A change that finished meanwhile is newer than what was read.
      if (refreshes !== refreshesBefore) {
        return load(slots);
      }
      refuseUnusable(missing, loaded, known);
      remember([...loaded].filter(([key]) => !known.has(key)));
    }
    return known;
  }

  return { memory, reader: readerOf(load), remember, refresh };
}

function refuseUnusable(
  slots: Slot<unknown>[],
  loaded: SlotValues,
  known: SlotValues,
) {
  const valueOf = <T>(slot: Slot<T>) =>
    valueIn(known.has(slot.key) ? known : loaded, slot);
  if (slots.some(slot => slot.isUsable?.(valueOf(slot), valueOf) === false)) {
    throw new Failure('failures.unreadable');
  }
}
