import { getTimeZone } from 'react-native-localize';
import { isTimeZone, MINUTE, zoneWithOffset } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';

export interface Clock {
  now(): Instant;
  /** The IANA time zone the phone is in now. */
  zone(): string;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  zone() {
    // Hermes' own idea of the zone goes stale after a flight, so ask the system.
    const zone = getTimeZone();
    return isTimeZone(zone)
      ? zone
      : zoneWithOffset(-new Date().getTimezoneOffset() * MINUTE, Date.now());
  },
};
