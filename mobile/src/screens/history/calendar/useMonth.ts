import { isWithin, type PricedShift } from '@shiftworth/pay';
import { filterShifts } from '@shiftworth/reports';
import {
  useCalendarEntries,
  useMeasuredPlans,
} from '../../../components/calendar/useCalendarEntries';
import { usePlannedShifts } from '../../../hooks/usePlannedShifts';
import { usePricedShifts } from '../../../hooks/usePricedShifts';
import { useRota } from '../../../hooks/useRota';
import type { History } from '../useHistory';

/** The month on screen, through History's filters. */
export function useMonth({ period, range, appliedFilter }: History) {
  const rota = useRota();
  const finished = usePricedShifts(period.range);
  const plans = usePlannedShifts(period.range);
  const filtered = (shifts: PricedShift[]) =>
    filterShifts(shifts, appliedFilter).filter(({ date }) =>
      isWithin(date, range),
    );
  const worked = filtered(finished.data ?? []);
  const planned = filtered(useMeasuredPlans(plans.data));
  return {
    rota: rota.data,
    worked,
    entries: useCalendarEntries(worked, planned, rota.data?.templates ?? []),
    isRead: finished.data !== undefined && plans.data !== undefined,
    error: finished.error ?? plans.error ?? rota.error,
  };
}
