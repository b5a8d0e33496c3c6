import { createContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../i18n/format';
import { useServices } from './ServicesProvider';
import { useProvided } from './useProvided';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({
  currency,
  children,
}: {
  currency: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const format = useMemo(
    () => createFormat(locale, currency, t),
    [locale, currency, t],
  );
  return (
    <FormatContext.Provider value={format}>{children}</FormatContext.Provider>
  );
}

export function useFormat(): Format {
  return useProvided(FormatContext);
}
