import { useEffect } from 'react';
import type { Shift } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { chooseActiveJob } from '../../store/jobActions';

/** Switches Today to a planned shift's job as it falls due. The user can still switch back. */
export function useJobOfDuePlan(due: Shift | undefined): void {
  const store = useRecordStore();
  const attempt = useAttempt();
  useEffect(() => {
    if (due) {
      attempt(() => chooseActiveJob(store, due.jobId));
    }
  }, [due, store, attempt]);
}
