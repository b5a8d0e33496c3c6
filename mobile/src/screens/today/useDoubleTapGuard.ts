import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** After a `guarded` press, `isResting` holds for as long as a double tap takes. */
export function useDoubleTapGuard() {
  const [isResting, setIsResting] = useState(false);

  useEffect(() => {
    if (!isResting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  function guarded(onPress: () => void) {
    return () => {
      setIsResting(true);
      onPress();
    };
  }

  return { isResting, guarded };
}
