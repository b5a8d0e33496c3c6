import { createContext } from 'react';
import { useProvided } from './useProvided';

const RelaunchContext = createContext<(() => void) | null>(null);

export const RelaunchProvider = RelaunchContext.Provider;

/** Drops all that the app holds in memory, and starts it again from storage. */
export function useRelaunch(): () => void {
  return useProvided(RelaunchContext);
}
