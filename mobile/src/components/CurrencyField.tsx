import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyTitle } from '../i18n/currencies';
import { ButtonField } from '../ui';
import { CurrencyPicker } from './CurrencyPicker';

export function CurrencyField({
  value,
  onChange,
}: {
  value: string;
  onChange(code: string): void;
}) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ButtonField
        label={t('job.currency.label')}
        text={currencyTitle(value)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CurrencyPicker
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
