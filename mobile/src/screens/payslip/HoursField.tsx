import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseHours } from '@shiftworth/records';
import { useServices } from '../../providers/ServicesProvider';
import { TextField } from '../../ui';
import type { TextFieldProps } from '../../ui/fields/TextField';

interface Props extends Pick<TextFieldProps, 'ref' | 'error' | 'onBlur'> {
  /** In minutes. Null while empty, and NaN while the text is no length of time. */
  value: number | null;
  onChange(minutes: number | null): void;
}

const EXAMPLE_MIN = 37.5 * 60;

export function HoursField({ value, onChange, error, ...field }: Props) {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const textOf = (minutes: number) =>
    String(Number((minutes / 60).toFixed(2))).replace('.', decimalSeparator);
  const [typed, setTyped] = useState(value === null ? '' : textOf(value));
  const decimal = textOf(EXAMPLE_MIN);
  return (
    <TextField
      {...field}
      label={t('payslip.form.hours')}
      hint={t('payslip.form.hoursHint', { decimal })}
      error={error && t('payslip.form.hoursError', { decimal })}
      // The decimal pad has no colon.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={typed}
      onChange={text => {
        setTyped(text);
        onChange(text.trim() === '' ? null : parseHours(text));
      }}
    />
  );
}
