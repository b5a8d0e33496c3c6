import { useMemo } from 'react';
import type { DateRange, Job } from '@shiftworth/records';
import { usePricedShifts } from '../../hooks/usePricedShifts';
import { useSlots } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { payslipChecksSlot } from '../../store/payslipActions';

const SLOTS = [payslipChecksSlot];

/** What a job's payslips within a range are made from. */
export function usePayslipSources(job: Job, range: DateRange) {
  const digits = useFormat().currencyDigits;
  const { data: priced, error } = usePricedShifts(range);
  const stored = useSlots(SLOTS);
  const checks = stored.data?.[0];
  const sources = useMemo(
    () => priced && checks && { job, priced, checks, digits },
    [job, priced, checks, digits],
  );
  return { sources, error: error ?? stored.error };
}
