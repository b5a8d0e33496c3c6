import type { DeviceLocale } from '../../mobile/src/services/locale';

export const britishLocale: DeviceLocale = {
  languageTag: 'en-GB',
  region: 'GB',
  currency: 'GBP',
  decimalSeparator: '.',
  uses24HourClock: true,
  weekStartsOn: 1,
};
