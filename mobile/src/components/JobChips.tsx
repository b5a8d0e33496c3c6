import type { Job } from '@shiftworth/records';
import { Chip, ChipStrip, Dot } from '../ui';

interface Props {
  jobs: Job[];
  chosen: Job;
  onChoose(jobId: string): void;
}

/** Chooses one job. Draws nothing when there is no choice. */
export function JobChips({ jobs, chosen, onChoose }: Props) {
  if (jobs.length < 2) {
    return null;
  }
  return (
    <ChipStrip>
      {jobs.map(job => (
        <Chip
          key={job.id}
          label={job.name}
          leading={job !== chosen && <Dot color={job.color} />}
          selected={job === chosen}
          onPress={() => onChoose(job.id)}
        />
      ))}
    </ChipStrip>
  );
}
