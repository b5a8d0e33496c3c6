import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import { firstWeekday } from './firstWeekday';

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166, such as `GB`. */
  region: string;
  currency: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  weekStartsOn: number;
}

export function readDeviceLocale(): DeviceLocale {
  const region = getCountry();
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    region,
    currency: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock(),
    weekStartsOn: firstWeekday(region),
  };
}
