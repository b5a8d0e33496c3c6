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

/**
 * The type, rate and note of the open shift, or of the next one, which start as
 * its plan's. While clocked in, each change is saved.
 */
export function useShiftDetails(
  job: Job,
  openShift: Shift | null,
  duePlan?: Shift,
) {
  const store = useRecordStore();
  const attempt = useAttempt();
  const [entered, setEntered] = useState<Partial<ShiftDetails>>({});
  // What was entered belongs to one shift, whether a clock-out or a restore brings the next.
  const [enteredFor, setEnteredFor] = useState(openShift?.id);
  if (enteredFor !== openShift?.id) {
    setEnteredFor(openShift?.id);
    setEntered({});
  }

  const base = openShift ?? (duePlan?.jobId === job.id ? duePlan : undefined);
  // A rate chosen before clocking in may since have gone, with its job or with premium.
  const chosenRate = choosableRates(job, useToday(), useIsPremium()).find(
    ({ id }) => id === (entered.rateId ?? base?.rateId),
  );
  const details: ShiftDetails = {
    type: entered.type ?? base?.type ?? 'normal',
    note: entered.note ?? base?.note ?? '',
    rateId: openShift?.rateId ?? chosenRate?.id ?? job.defaultRateId,
  };
  useUnsavedInput(details.note !== (base?.note ?? ''));

  function changeDetails(change: Partial<ShiftDetails>) {
    setEntered({ ...entered, ...change });
    // A note that is too long stays in its field, under its own error.
    if (noteSchema.optional().safeParse(change.note).success) {
      attempt(() => describeOpenShift(store, change));
    }
  }

  return { details, changeDetails };
}
