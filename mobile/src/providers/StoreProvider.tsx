import { createContext } from 'react';
import type { RecordStore } from '../store/core/recordStore';
import { useProvided } from './useProvided';

const StoreContext = createContext<RecordStore | null>(null);

export const StoreProvider = StoreContext.Provider;

export function useRecordStore(): RecordStore {
  return useProvided(StoreContext);
}
