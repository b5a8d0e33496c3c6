import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isAbsence, SHIFT_TYPES } from '@shiftworth/records';
import { useField } from '../../hooks/useField';
import { SelectField, TextField } from '../../ui';
import type { ShiftForm } from './form/shiftForm';

export function DetailFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ShiftForm>();
  const type = useField(control, 'type');
  return (
    <>
      <SelectField
        {...type}
        hint={isAbsence(type.value) ? t('editor.absenceHint') : undefined}
        label={t('shift.type')}
        options={SHIFT_TYPES.map(value => ({
          value,
          label: t(`shift.types.${value}`),
        }))}
      />
      <TextField
        {...useField(control, 'note')}
        multiline
        label={t('shift.note')}
        placeholder={t('shift.notePlaceholder')}
      />
    </>
  );
}
