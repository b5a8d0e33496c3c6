import { useMemo } from 'react';
import { priceShifts, type PricedShift } from '@shiftworth/pay';
import {
  jobOf,
  type Job,
  type Shift,
  type Template,
} from '@shiftworth/records';
import { matchesTemplate } from '@shiftworth/reports';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { jobsSlot } from '../../store/slots';

export interface CalendarEntry extends Pick<PricedShift, 'shift' | 'date'> {
  isPlanned: boolean;
  minutes: number;
  job?: Job;
  templateName?: string;
}

/** For their days and hours only: their pay would depend on the worked shifts around them. */
export function useMeasuredPlans(planned: Shift[] | undefined): PricedShift[] {
  const jobs = useSlot(jobsSlot);
  const { clock } = useServices();
  return useMemo(
    () => priceShifts(jobs, planned ?? [], clock.now()),
    [jobs, planned, clock],
  );
}

export function useCalendarEntries(
  worked: PricedShift[],
  planned: PricedShift[],
  templates: Template[],
): CalendarEntry[] {
  const jobs = useSlot(jobsSlot);
  const entryOf = (
    { shift, date, workedMin, leaveMin, sickMin }: PricedShift,
    isPlanned: boolean,
  ) => ({
    shift,
    date,
    isPlanned,
    minutes: workedMin + leaveMin + sickMin,
    job: jobOf(jobs, shift.jobId),
    templateName: templates.find(template => matchesTemplate(shift, template))
      ?.name,
  });
  return [
    ...worked.map(priced => entryOf(priced, false)),
    ...planned.map(priced => entryOf(priced, true)),
  ].sort((a, b) => a.shift.start - b.shift.start);
}
