import { useState } from 'react';
import { noteSchema, type Job, type Shift } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import { describeOpenShift, type ShiftDetails } from '../../store/clockActions';

/** The type, rate and note of the open shift, or of the next one. While clocked in, each change is saved. */
export function useShiftDetails(job: Job, openShift: Shift | null) {
  const store = useRecordStore();
  const attempt = useAttempt();
  const [entered, setEntered] = useState<Partial<ShiftDetails>>({});
  const details: ShiftDetails = {
    type: entered.type ?? openShift?.type ?? 'normal',
    note: entered.note ?? openShift?.note ?? '',
    rateId: openShift?.rateId ?? job.defaultRateId,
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
