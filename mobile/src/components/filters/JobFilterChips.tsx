import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { Chip, Dot } from '../../ui';

interface Props {
  chosenIds: string[];
  onToggle(jobId: string): void;
}

/** A chip for every job, archived or not, to put in a `Row` or a `ChipStrip`. */
export function JobFilterChips({ chosenIds, onToggle }: Props) {
  return useSlot(jobsSlot).map(({ id, name, color }) => (
    <Chip
      key={id}
      label={name}
      leading={<Dot color={color} />}
      selected={chosenIds.includes(id)}
      onPress={() => onToggle(id)}
    />
  ));
}
