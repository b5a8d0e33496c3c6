import { shiftIndexSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** How many finished shifts this phone holds. */
export function useShiftCount(): number {
  const { countByJob } = useSlot(shiftIndexSlot);
  return Object.values(countByJob).reduce((sum, count) => sum + count, 0);
}
