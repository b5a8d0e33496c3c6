import { jobOf, type Template } from '@shiftworth/records';
import { useSlot } from '../hooks/useSlot';
import { jobsSlot } from '../store/slots';
import { Chip, Dot } from '../ui';

interface Props {
  template: Template;
  selected: boolean;
  onPress(): void;
}

export function TemplateChip({ template, selected, onPress }: Props) {
  const job = jobOf(useSlot(jobsSlot), template.jobId);
  return (
    <Chip
      label={template.name}
      spokenLabel={[template.name, job?.name].join(', ')}
      leading={job && <Dot color={job.color} />}
      selected={selected}
      onPress={onPress}
    />
  );
}
