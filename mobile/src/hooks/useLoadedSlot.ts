import { useMemo } from 'react';
import type { Slot } from '../store/core/slot';
import { useSlots, type Loadable } from './useSlot';

/** The live value of one slot that is read on demand. A slot made while drawing must be memoised. */
export function useLoadedSlot<T>(slot: Slot<T>): Loadable<T> {
  const { data, error } = useSlots(useMemo(() => [slot], [slot]));
  return { data: data?.[0], error };
}
