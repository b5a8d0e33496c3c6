import type { Job } from '@shiftworth/records';
import { useCurrentJobs } from '../../hooks/useActiveJob';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { chooseActiveJob } from '../../store/jobActions';
import { Chip, ChipStrip, Dot } from '../../ui';

export function JobSwitcher({ activeJob }: { activeJob: Job }) {
  const store = useRecordStore();
  const attempt = useAttempt();
  const jobs = useCurrentJobs();
  if (jobs.length < 2) {
    return null;
  }
  return (
    <ChipStrip>
      {jobs.map(job => (
        <Chip
          key={job.id}
          label={job.name}
          leading={job !== activeJob && <Dot color={job.color} />}
          selected={job === activeJob}
          onPress={() => attempt(() => chooseActiveJob(store, job.id))}
        />
      ))}
    </ChipStrip>
  );
}
