import { useState } from 'react';
import { parseDecimal } from '@shiftworth/records';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** NaN while the text is no number, which the form's schema then refuses. */
  value: number | null;
  onChange(value: number | null): void;
  /** The value of a typed 1: 60 to type hours and hold minutes. */
  scale?: number;
  /** An empty field is null rather than NaN. */
  optional?: boolean;
}

const MAX_DECIMALS = 6;

function withoutFloatNoise(value: number): number {
  return Number(value.toFixed(MAX_DECIMALS));
}

export function NumberField({
  value,
  onChange,
  scale = 1,
  optional,
  ...field
}: Props) {
  const { decimalSeparator } = useServices().locale;
  const { currency, currencyDigits } = useFormat();
  const [typed, setTyped] = useState('');

  function valueOf(text: string) {
    return optional && text.trim() === ''
      ? null
      : withoutFloatNoise(parseDecimal(text, decimalSeparator) * scale);
  }

  function textOf(number: number | null) {
    if (number === null || Number.isNaN(number)) {
      return '';
    }
    // Money reads 13.50, not 13.5.
    const digits = field.unit === currency ? currencyDigits : 0;
    return String(withoutFloatNoise(number / scale)).replace(
      /\.(\d+)/,
      (_, decimals: string) => decimalSeparator + decimals.padEnd(digits, '0'),
    );
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      {...field}
      // "12," stays as typed for as long as it still stands for the value.
      value={Object.is(valueOf(typed), value) ? typed : textOf(value)}
      onChange={text => {
        setTyped(text);
        onChange(valueOf(text));
      }}
    />
  );
}
