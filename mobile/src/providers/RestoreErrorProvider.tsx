import { createContext, useState, type ReactNode } from 'react';
import { useProvided } from './useProvided';

type RestoreError = [error: unknown, setError: (error: unknown) => void];

const RestoreErrorContext = createContext<RestoreError | null>(null);

/** Why the last restore failed, kept until it is read: a restore can outlive its screen. */
export function useRestoreError(): RestoreError {
  return useProvided(RestoreErrorContext);
}

export function RestoreErrorProvider({ children }: { children: ReactNode }) {
  const state = useState<unknown>();
  return (
    <RestoreErrorContext.Provider value={state}>
      {children}
    </RestoreErrorContext.Provider>
  );
}
