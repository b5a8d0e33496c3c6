import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRecordStore } from '../providers/StoreProvider';
import { valueIn, type Slot, type SlotValues } from '../store/core/slot';

/** The live value of one of the `LAUNCH_SLOTS`. */
export function useSlot<T>(slot: Slot<T>): T {
  return useStore(useRecordStore().memory, values => valueIn(values, slot));
}

export interface Loadable<T> {
  /** Undefined until it has been read. */
  data: T | undefined;
  /** Why it could not be read. */
  error: unknown;
}

/** The live values of slots that are read on demand. `slots` must be memoised. */
export function useSlots<T>(slots: Slot<T>[]): Loadable<T[]> {
  const store = useRecordStore();
  const [failed, setFailed] = useState<{ slots: Slot<T>[]; error: unknown }>();
  const data = useStore(
    store.memory,
    useShallow((values: SlotValues) =>
      slots.every(({ key }) => values.has(key))
        ? slots.map(slot => valueIn(values, slot))
        : undefined,
    ),
  );

  useEffect(() => {
    store.readAll(slots).catch(error => setFailed({ slots, error }));
  }, [store, slots]);

  return {
    data,
    error: !data && failed?.slots === slots ? failed.error : undefined,
  };
}
