import { useMemo } from 'react';
import type { DateRange, Job } from '@shiftworth/records';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { usePricedShifts } from '../../hooks/usePricedShifts';
import { useFormat } from '../../providers/FormatProvider';
import { payslipChecksSlot } from '../../store/payslipActions';

/** What a job's payslips within a range are made from. */
export function usePayslipSources(job: Job, range: DateRange) {
  const digits = useFormat().currencyDigits;
  const { data: priced, error } = usePricedShifts(range);
  const { data: checks, error: checksError } = useLoadedSlot(payslipChecksSlot);
  const sources = useMemo(
    () => priced && checks && { job, priced, checks, digits },
    [job, priced, checks, digits],
  );
  return { sources, error: error ?? checksError };
}
