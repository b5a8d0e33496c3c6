import { useEffect, useReducer } from 'react';
import { localDateOf, MINUTE } from '@shiftworth/pay';
import { wholeSecond, type Instant, type LocalDate } from '@shiftworth/records';
import { useServices } from '../providers/ServicesProvider';
import { useAppState } from './useAppState';

/** The time. Redraws its component on each whole `stepMs`, except in the background. */
export function useNow(stepMs: number): Instant {
  const { clock } = useServices();
  const inBackground = useAppState() === 'background';
  const [ticks, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (inBackground) {
      return undefined;
    }
    // An interval would drift, and now and then skip a second.
    const timer = setTimeout(tick, stepMs - (clock.now() % stepMs));
    return () => clearTimeout(timer);
  }, [clock, stepMs, inBackground, ticks]);

  return wholeSecond(clock.now());
}

export function useToday(): LocalDate {
  const { clock } = useServices();
  return localDateOf(useNow(MINUTE), clock.zone());
}
