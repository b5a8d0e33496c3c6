import { useState } from 'react';
import {
  choosableRates,
  noteSchema,
  type Job,
  type Shift,
} from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useToday } from '../../hooks/useNow';
import { useIsPremium } from '../../hooks/usePremium';
import { useRecordStore } from '../../providers/StoreProvider';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import { describeOpenShift, type ShiftDetails } from '../../store/clockActions';

/** The type, rate and note of the open shift, or of the next one. While clocked in, each change is saved. */
export function useShiftDetails(job: Job, openShift: Shift | null) {
  const store = useRecordStore();
  const attempt = useAttempt();
  const [entered, setEntered] = useState<Partial<ShiftDetails>>({});
  // A rate chosen before clocking in may since have gone, with its job or with premium.
  const chosenRate = choosableRates(job, useToday(), useIsPremium()).find(
    ({ id }) => id === entered.rateId,
  );
  const details: ShiftDetails = {
    type: entered.type ?? openShift?.type ?? 'normal',
    note: entered.note ?? openShift?.note ?? '',
    rateId: openShift?.rateId ?? chosenRate?.id ?? job.defaultRateId,
  };
  useUnsavedInput(details.note !== (openShift?.note ?? ''));

  function changeDetails(change: Partial<ShiftDetails>) {
    setEntered({ ...entered, ...change });
    // A note that is too long stays in its field, under its own error.
    if (noteSchema.optional().safeParse(change.note).success) {
      attempt(() => describeOpenShift(store, change));
    }
  }

  return { details, changeDetails, resetDetails: () => setEntered({}) };
}
