import { useTranslation } from 'react-i18next';
import { LIMITS, noteSchema, WORK_TYPES, type Job } from '@shiftworth/records';
import { RateField } from '../../components/RateField';
import { useToday } from '../../hooks/useNow';
import type { ShiftDetails } from '../../store/clockActions';
import { Segments, TextField } from '../../ui';

interface Props {
  job: Job;
  details: ShiftDetails;
  onChange(change: Partial<ShiftDetails>): void;
}

export function ShiftDetailsFields({ job, details, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Segments
        label={t('shift.type')}
        options={WORK_TYPES.map(value => ({
          value,
          label: t(`shift.types.${value}`),
        }))}
        value={details.type}
        onChange={type => onChange({ type })}
      />
      <RateField
        job={job}
        date={today}
        savedRateId={details.rateId}
        value={details.rateId}
        onChange={rateId => onChange({ rateId })}
      />
      <TextField
        multiline
        label={t('shift.note')}
        placeholder={t('shift.notePlaceholder')}
        value={details.note}
        error={
          noteSchema.safeParse(details.note).error &&
          t('validation.noteTooLong', LIMITS)
        }
        onChange={note => onChange({ note })}
      />
    </>
  );
}
