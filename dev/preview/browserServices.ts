import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../mobile/src/services';
import { billingWithoutStore } from '../../mobile/src/services/billing';
import { deviceClock } from '../../mobile/src/services/clock';
import { readDeviceLocale } from '../../mobile/src/services/locale';
import { createDeviceNetwork } from '../../mobile/src/services/network';
import { createDeviceStorage } from '../../mobile/src/services/storage';
import { createRecordedAppSwitcher } from '../standIns/recordedAppSwitcher';
import { createRecordedHaptics } from '../standIns/recordedHaptics';
import { createRecordedReminders } from '../standIns/recordedReminders';
import { createRecordedSplash } from '../standIns/recordedSplash';
import { createScriptedBiometrics } from '../standIns/scriptedBiometrics';
import { createStoredKeystore } from '../standIns/storedKeystore';
import { createBrowserCloud } from './browserCloud';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { createBrowserDocuments } from './browserDocuments';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserMedia } from './browserMedia';

export const browserServices: Services = {
  // The libraries behind these three have browser builds of their own.
  storage: createDeviceStorage(),
  clock: deviceClock,
  locale: readDeviceLocale(),
  haptics: createRecordedHaptics(),
  reminders: createRecordedReminders(),
  splash: createRecordedSplash(),
  keystore: createStoredKeystore(createAsyncStorage('keystore')),
  biometrics: createScriptedBiometrics(),
  appSwitcher: createRecordedAppSwitcher(),
  uptime: deviceClock.now,
  documents: createBrowserDocuments(),
  media: createBrowserMedia(),
  network: createDeviceNetwork(),
  billing: billingWithoutStore,
  cloud: createBrowserCloud(),
  filePicker: browserFilePicker,
  DateTimeDialog: BrowserDateTimeDialog,
};
