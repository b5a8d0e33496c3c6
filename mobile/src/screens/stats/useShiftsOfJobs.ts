import type { PricedShift } from '@shiftworth/pay';
import { NO_FILTER, type DateRange, type Job } from '@shiftworth/records';
import { filterShifts } from '@shiftworth/reports';
import { usePricedShifts } from '../../hooks/usePricedShifts';
import type { Loadable } from '../../hooks/useSlot';

export function useShiftsOfJobs(
  jobs: Job[],
  range: DateRange,
): Loadable<PricedShift[]> {
  const { data, error } = usePricedShifts(range);
  const jobIds = jobs.map(({ id }) => id);
  return { data: data && filterShifts(data, { ...NO_FILTER, jobIds }), error };
}
