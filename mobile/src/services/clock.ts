import { getTimeZone } from 'react-native-localize';
import type { Instant } from '@shiftworth/records';

export interface Clock {
  now(): Instant;
  /** The IANA time zone the phone is in now. */
  zone(): string;
}

// Hermes' own idea of the zone goes stale after a flight, so ask the system.
export const deviceClock: Clock = { now: () => Date.now(), zone: getTimeZone };
