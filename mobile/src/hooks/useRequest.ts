import { useEffect, useState } from 'react';
import { useRetry } from './useRetry';
import type { Loadable } from './useSlot';

const LOADING = { data: undefined, error: undefined };

/** The answer to a memoised `request`, which is made again when it or `version` changes. */
export function useRequest<T>(request: () => Promise<T>, version: unknown) {
  const [answer, setAnswer] = useState<Loadable<T>>(LOADING);
  const [tries, onRetry] = useRetry();

  useEffect(() => {
    let isWanted = true;
    setAnswer(LOADING);
    request().then(
      data => isWanted && setAnswer({ data, error: undefined }),
      error => isWanted && setAnswer({ data: undefined, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [request, version, tries]);

  return { ...answer, onRetry };
}
