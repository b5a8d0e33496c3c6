import type { Job } from '@shiftworth/records';
import { useToday } from '../hooks/useNow';
import { useFormat } from '../providers/FormatProvider';
import { Dot, ListRow } from '../ui';

export function JobRow({ job, onPress }: { job: Job; onPress(): void }) {
  const format = useFormat();
  const today = useToday();
  return (
    <ListRow
      title={job.name}
      detail={format.jobPay(job, today)}
      leading={<Dot color={job.color} />}
      onPress={onPress}
    />
  );
}
