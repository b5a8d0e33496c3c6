import { v4 as newId } from 'uuid';
import { z } from 'zod';
import { savedViewSchema, type SavedView } from '@shiftworth/records';
import type { RecordStore } from './core/recordStore';
import type { Slot } from './core/slot';

export const savedViewsSlot: Slot<SavedView[]> = {
  key: 'savedViews',
  isBackedUp: true,
  schema: z.array(savedViewSchema),
  empty: [],
};

export function saveView(store: RecordStore, view: Omit<SavedView, 'id'>) {
  return reviseViews(store, views => [...views, { ...view, id: newId() }]);
}

export function renameView(store: RecordStore, id: string, name: string) {
  return reviseViews(store, views =>
    views.map(view => (view.id === id ? { ...view, name } : view)),
  );
}

export function deleteView(store: RecordStore, id: string) {
  return reviseViews(store, views => views.filter(view => view.id !== id));
}

function reviseViews(
  store: RecordStore,
  revise: (views: SavedView[]) => SavedView[],
) {
  return store.change(draft => draft.update(savedViewsSlot, revise));
}
