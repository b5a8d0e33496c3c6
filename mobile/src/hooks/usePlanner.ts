import { useMemo } from 'react';
import { v4 as newId } from 'uuid';
import type { Planner } from '@shiftworth/reports';
import { useServices } from '../providers/ServicesProvider';
import { jobsSlot } from '../store/slots';
import { useIsPremium } from './usePremium';
import { useSlot } from './useSlot';

/** What it takes to turn a template into a shift. */
export function usePlanner(): Planner {
  const jobs = useSlot(jobsSlot);
  const zone = useServices().clock.zone();
  const isPremium = useIsPremium();
  return useMemo(
    () => ({ jobs, zone, isPremium, newId }),
    [jobs, zone, isPremium],
  );
}
