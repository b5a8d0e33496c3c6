import { z } from 'zod';
import type { RecordStore } from '../core/recordStore';
import type { Slot } from '../core/slot';

export const HISTORY_LAYOUTS = ['list', 'calendar'] as const;
export type HistoryLayout = (typeof HISTORY_LAYOUTS)[number];

export const historyLayoutSlot: Slot<HistoryLayout> = {
  key: 'historyLayout',
  schema: z.enum(HISTORY_LAYOUTS),
  empty: 'list',
};

export function chooseHistoryLayout(store: RecordStore, layout: HistoryLayout) {
  return store.change(draft => draft.write(historyLayoutSlot, layout));
}
