import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { jobOf, type Shift } from '@shiftworth/records';
import { jobsSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** A shift's job, with its type unless that is normal: "Warehouse · Night". */
export function useShiftTitle(): (shift: Shift) => string {
  const { t } = useTranslation();
  const jobs = useSlot(jobsSlot);
  return useCallback(
    ({ jobId, type }) =>
      [jobOf(jobs, jobId)?.name, type !== 'normal' && t(`shift.types.${type}`)]
        .filter(Boolean)
        .join(' · '),
    [jobs, t],
  );
}
