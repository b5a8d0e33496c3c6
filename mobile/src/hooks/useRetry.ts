import { useReducer } from 'react';

/** Counts retries. As a `key`, the count remounts a part, which then reads its data again. */
export function useRetry() {
  return useReducer((tries: number) => tries + 1, 0);
}
