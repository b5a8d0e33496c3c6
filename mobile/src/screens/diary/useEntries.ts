import { useMemo } from 'react';
import type { DiaryEntry } from '@shiftworth/records';
import { useSlots, type Loadable } from '../../hooks/useSlot';
import type { Slot } from '../../store/core/slot';
import {
  entryIdsSlot,
  entryMonthsSlot,
  entrySlot,
} from '../../store/diary/entrySlots';

const MONTHS = [entryMonthsSlot];

/** Every entry, live and newest first. */
export function useEntries(): Loadable<DiaryEntry[]> {
  const ids = useListedSlots(useSlots(MONTHS), entryIdsSlot);
  const { data, error } = useListedSlots(ids, entrySlot);
  const entries = useMemo(
    () => data?.filter(entry => entry !== null).sort(newestFirst),
    [data],
  );
  return { data: entries, error };
}

/** Reads the slot of each name in some lists, once those have loaded. */
function useListedSlots<T>(
  lists: Loadable<string[][]>,
  slotOf: (name: string) => Slot<T>,
): Loadable<T[]> {
  const slots = useMemo(
    () => lists.data?.flat().map(slotOf) ?? [],
    [lists.data, slotOf],
  );
  const { data, error } = useSlots(slots);
  return { data: lists.data && data, error: lists.error ?? error };
}

function newestFirst(a: DiaryEntry, b: DiaryEntry): number {
  if (a.date === b.date) {
    return b.createdAt - a.createdAt;
  }
  return a.date < b.date ? 1 : -1;
}
