import type { Services } from '.';
import { deviceAppSwitcher } from './appSwitcher';
import { billingWithoutStore } from './billing';
import { createDeviceBiometrics } from './biometrics';
import { deviceClock } from './clock';
import { createDeviceCloud } from './cloud/createDeviceCloud';
import { DateTimeDialog } from './DateTimeDialog';
import { createDeviceDocuments } from './documents';
import { deviceFilePicker } from './filePicker';
import { deviceHaptics } from './haptics';
import { deviceKeystore } from './keystore';
import { readDeviceLocale } from './locale';
import { createDeviceMedia } from './media';
import { createDeviceNetwork } from './network';
import { createDeviceReminders } from './reminders';
import { deviceSplash } from './splash';
import { createDeviceStorage } from './storage';
import { deviceUptime } from './uptime';

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    clock: deviceClock,
    locale: readDeviceLocale(),
    haptics: deviceHaptics,
    reminders: createDeviceReminders(),
    splash: deviceSplash,
    keystore: deviceKeystore,
    biometrics: createDeviceBiometrics(),
    appSwitcher: deviceAppSwitcher,
    uptime: deviceUptime,
    documents: createDeviceDocuments(),
    media: createDeviceMedia(),
    network: createDeviceNetwork(),
    billing: billingWithoutStore,
    cloud: createDeviceCloud(),
    filePicker: deviceFilePicker,
    DateTimeDialog,
  };
}
