import type { SavedView } from '@shiftworth/records';
import { useSlots, type Loadable } from '../../hooks/useSlot';
import { savedViewsSlot } from '../../store/viewActions';

const SLOTS = [savedViewsSlot];

export function useSavedViews(): Loadable<SavedView[]> {
  const { data, error } = useSlots(SLOTS);
  return { data: data?.[0], error };
}
