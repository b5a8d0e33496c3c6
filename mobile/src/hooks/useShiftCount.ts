import { sumOf } from '@shiftworth/pay';
import { shiftIndexSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** How many finished shifts this phone holds. */
export function useShiftCount(): number {
  const { countByJob } = useSlot(shiftIndexSlot);
  return sumOf(Object.values(countByJob), count => count);
}
