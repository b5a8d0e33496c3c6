import type { ComponentType } from 'react';
import type { AppSwitcher } from './appSwitcher';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cloud } from './cloud';
import type { DateTimeDialogProps } from './DateTimeDialog';
import type { Documents } from './documents';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { Keystore } from './keystore';
import type { DeviceLocale } from './locale';
import type { Media } from './media';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { Splash } from './splash';
import type { KeyValueStorage } from './storage';
import type { Uptime } from './uptime';

/** Everything outside the app. An entry point hands it to `<App />`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  locale: DeviceLocale;
  haptics: Haptics;
  reminders: Reminders;
  splash: Splash;
  keystore: Keystore;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  uptime: Uptime;
  documents: Documents;
  media: Media;
  network: Network;
  billing: Billing;
  /** Null while no Firebase project is set up. */
  cloud: Cloud | null;
  filePicker: FilePicker;
  /** Open for as long as it is mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
