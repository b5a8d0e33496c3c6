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
  invalid?: boolean;
  /** Leaves out the weekday, to fit half of the screen's width. */
  narrow?: boolean;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  narrow,
  ...field
}: Props) {
  const { DateTimeDialog } = useServices();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const writeDate = narrow ? format.dayAndYear : format.date;
  return (
    <>
      <ButtonField
        {...field}
        text={mode === 'date' ? writeDate(value) : format.time(value)}
        glyph={mode === 'date' ? Calendar : Clock}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimeDialog
          mode={mode}
          title={field.label}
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
