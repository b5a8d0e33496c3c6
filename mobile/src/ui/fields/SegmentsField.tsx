import { Segments, type SegmentsProps } from '../Segments';
import { Field, type FieldProps } from './Field';

export function SegmentsField<T>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: FieldProps & SegmentsProps<T>) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
