import { useFormContext, type FieldPath } from 'react-hook-form';
import { jobFormSchema, type JobForm } from '@shiftworth/records';
import { useField } from '../../hooks/useField';

const FIELD_NAMES = jobFormSchema.keyof().options;

export function useJobField<Name extends FieldPath<JobForm>>(name: Name) {
  const { control, getFieldState, trigger } = useFormContext<JobForm>();
  const field = useField(control, name);

  // Rules depend on each other, so a change here may settle an error shown elsewhere.
  function onChange(value: unknown) {
    field.onChange(value);
    const refused = FIELD_NAMES.filter(other => getFieldState(other).invalid);
    if (refused.length > 0) {
      trigger(refused);
    }
  }

  return { ...field, onChange };
}
