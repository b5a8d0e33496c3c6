import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { DateTimeDialogProps } from './DateTimeDialog';
import type { Haptics } from './haptics';
import type { DeviceLocale } from './locale';
import type { Reminders } from './reminders';
import type { Splash } from './splash';
import type { KeyValueStorage } from './storage';

/** Everything outside the app. An entry point hands it to `<App />`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  locale: DeviceLocale;
  haptics: Haptics;
  reminders: Reminders;
  splash: Splash;
  /** Open for as long as it is mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
