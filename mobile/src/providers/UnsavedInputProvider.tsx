import {
  createContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { useProvided } from './useProvided';

const UnsavedInputContext = createContext<Set<string> | null>(null);

export function UnsavedInputProvider({ children }: { children: ReactNode }) {
  const [editors] = useState(() => new Set<string>());
  return (
    <UnsavedInputContext.Provider value={editors}>
      {children}
    </UnsavedInputContext.Provider>
  );
}

/** The ids of the editors that hold unsaved input right now. */
export function useUnsavedEditors(): Set<string> {
  return useProvided(UnsavedInputContext);
}

/** While this is true, unlocking the app leaves the screen as it was. */
export function useUnsavedInput(isUnsaved: boolean): void {
  const editors = useUnsavedEditors();
  const id = useId();
  useEffect(() => {
    if (isUnsaved) {
      editors.add(id);
    }
    return () => {
      editors.delete(id);
    };
  }, [editors, id, isUnsaved]);
}
