import type { TFunction } from 'i18next';
import type { DeviceLocale } from '../../services/locale';
import { dateFormats } from './dates';
import { durationFormats } from './durations';
import { numberFormats } from './numbers';
import { payFormats } from './pay';

export type Format = ReturnType<typeof createFormat>;

/** How amounts, dates and lengths of time are written on this phone. */
export function createFormat(
  locale: DeviceLocale,
  currency: string,
  t: TFunction,
) {
  const numbers = numberFormats(locale, currency);
  return {
    ...numbers,
    ...dateFormats(locale),
    ...durationFormats(t),
    ...payFormats(numbers, t),
  };
}
