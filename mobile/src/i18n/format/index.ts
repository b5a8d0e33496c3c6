import type { TFunction } from 'i18next';
import { dateOfShift } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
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
  const dates = dateFormats(locale);
  const numbers = numberFormats(locale, currency);
  return {
    ...numbers,
    ...dates,
    /** Mon 16 Mar, 09:00 – 17:00 */
    dayAndTimes: (shift: Shift) =>
      `${dates.day(dateOfShift(shift))}, ${dates.shiftTimes(shift)}`,
    ...durationFormats(t),
    ...payFormats(numbers, t),
  };
}
