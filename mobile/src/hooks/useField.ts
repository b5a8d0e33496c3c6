import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftworth/records';

/** The props that tie a field of the ui kit to a form: `<TextField {...useField(control, 'name')} />`. */
export function useField<T extends FieldValues, Name extends FieldPath<T>>(
  control: Control<T>,
  name: Name,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return {
    ref: field.ref,
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    error:
      code &&
      t(`validation.${code}`, {
        ...LIMITS,
        defaultValue: t('validation.invalid'),
      }),
  };
}
