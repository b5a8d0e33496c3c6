import type { Services } from '.';
import { deviceClock } from './clock';
import { DateTimeDialog } from './DateTimeDialog';
import { deviceHaptics } from './haptics';
import { readDeviceLocale } from './locale';
import { createDeviceReminders } from './reminders';
import { deviceSplash } from './splash';
import { createDeviceStorage } from './storage';

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    clock: deviceClock,
    locale: readDeviceLocale(),
    haptics: deviceHaptics,
    reminders: createDeviceReminders(),
    splash: deviceSplash,
    DateTimeDialog,
  };
}
