import { useTranslation } from 'react-i18next';
import { LIMITS, noteSchema, SHIFT_TYPES } from '@shiftworth/records';
import type { ShiftDetails } from '../../store/clockActions';
import { SegmentsField, TextField } from '../../ui';

interface Props {
  details: ShiftDetails;
  onChange(change: Partial<ShiftDetails>): void;
}

export function ShiftDetailsFields({ details, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentsField
        label={t('shift.type')}
        options={SHIFT_TYPES.map(value => ({
          value,
          label: t(`shift.types.${value}`),
        }))}
        value={details.type}
        onChange={type => onChange({ type })}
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
