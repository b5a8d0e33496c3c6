import { useFormContext, type FieldPath } from 'react-hook-form';
import type { JobForm } from '@shiftworth/records';
import { useField } from '../../hooks/useField';

export function useJobField<Name extends FieldPath<JobForm>>(name: Name) {
  return useField(useFormContext<JobForm>().control, name);
}
