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
