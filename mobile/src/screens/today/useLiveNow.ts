import { useIsFocused } from '@react-navigation/native';
import { MINUTE, SECOND } from '@shiftworth/pay';
import type { Instant, Shift } from '@shiftworth/records';
import { useNow } from '../../hooks/useNow';

/** The time, each second while a running shift is on screen, and else each minute. */
export function useLiveNow(openShift: Shift | null): Instant {
  const isOnScreen = useIsFocused();
  return useNow(isOnScreen && openShift ? SECOND : MINUTE);
}
