import { useState } from 'react';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { ButtonField } from './ButtonField';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-01-07` or `22:00`. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({
  label,
  hint,
  error,
  mode,
  value,
  onChange,
}: Props) {
  const { DateTimeDialog } = useServices();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ButtonField
        label={label}
        hint={hint}
        error={error}
        text={mode === 'date' ? format.date(value) : format.time(value)}
        glyph={mode === 'date' ? Calendar : Clock}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimeDialog
          mode={mode}
          title={label}
          value={value}
          onCancel={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
