import type { Job } from '@shiftworth/records';
import { JobChips } from '../../components/JobChips';
import { useCurrentJobs } from '../../hooks/useActiveJob';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { chooseActiveJob } from '../../store/jobActions';

export function JobSwitcher({ activeJob }: { activeJob: Job }) {
  const store = useRecordStore();
  const attempt = useAttempt();
  const jobs = useCurrentJobs();
  return (
    <JobChips
      jobs={jobs}
      chosen={activeJob}
      onChoose={jobId => attempt(() => chooseActiveJob(store, jobId))}
    />
  );
}
