import { NativeModules } from 'react-native';

/** Milliseconds since the phone started. Setting the clock does not move it. */
export type Uptime = () => number;

// From each platform's `AppLockModule`, as `performance.now` stands still while the phone sleeps.
export const deviceUptime: Uptime = () => NativeModules.AppLock.uptime();
