import { useEffect, useReducer } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import type { Lock } from '../../store/lock/lockSlot';
import { waitLeftMs } from '../../store/lock/throttle';

const TICK_MS = 250;

/** Counts down to the next try. */
export function useWaitSeconds(lock: Lock): number {
  const { uptime } = useServices();
  const [, tick] = useReducer(count => count + 1, 0);
  const seconds = Math.ceil(waitLeftMs(lock, uptime()) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return seconds;
}
