import { renderAsync, screen } from '@testing-library/react-native';
import { britishLocale } from '../../dev/standIns/britishLocale';
import { createMemoryCloud } from '../../dev/standIns/cloud/memoryCloud';
import {
  createMemoryServer,
  type MemoryServer,
} from '../../dev/standIns/cloud/memoryServer';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createMemoryDocuments } from '../../dev/standIns/memoryDocuments';
import { createMemoryFilePicker } from '../../dev/standIns/memoryFilePicker';
import { createMemoryMedia } from '../../dev/standIns/memoryMedia';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createRecordedAppSwitcher } from '../../dev/standIns/recordedAppSwitcher';
import { createRecordedHaptics } from '../../dev/standIns/recordedHaptics';
import { createRecordedReminders } from '../../dev/standIns/recordedReminders';
import { createRecordedSplash } from '../../dev/standIns/recordedSplash';
import { createScriptedBiometrics } from '../../dev/standIns/scriptedBiometrics';
import { createStoredKeystore } from '../../dev/standIns/storedKeystore';
import { createSwitchableNetwork } from '../../dev/standIns/switchableNetwork';
import { App } from '../../mobile/src/App';
import type { Services } from '../../mobile/src/services';
import type { DeviceLocale } from '../../mobile/src/services/locale';
import { settle } from './actions';
import { controlAppState } from './appState';
import { TypedDateTimeDialog } from './TypedDateTimeDialog';

interface Options {
  /** ISO 8601, with its offset. */
  now?: string;
  zone?: string;
  locale?: Partial<DeviceLocale>;
  /** Another phone's server, for a reinstall or a second phone. */
  server?: MemoryServer;
}

const TICK_MS = 1000;
const LONGEST_TIMER_MS = 6000;

/** A phone whose clock moves only when told to, so taps take no time and amounts are exact. */
export function createPhone({
  now = '2026-03-16T09:00:00+00:00',
  zone = 'Europe/London',
  locale,
  server: sharedServer,
}: Options = {}) {
  const time = { now: Date.parse(now), zone, uptime: 0 };
  // Faking these two would stall React's `act`.
  jest.useFakeTimers({
    now: time.now,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const setAppState = controlAppState();

  const network = createSwitchableNetwork();
  const server = sharedServer ?? createMemoryServer(() => time.now);
  const services = {
    storage: createMemoryStorage(),
    clock: { now: () => time.now, zone: () => time.zone },
    locale: { ...britishLocale, ...locale },
    haptics: createRecordedHaptics(),
    reminders: createRecordedReminders(),
    splash: createRecordedSplash(),
    keystore: createStoredKeystore(createMemoryStorage()),
    biometrics: createScriptedBiometrics(),
    appSwitcher: createRecordedAppSwitcher(),
    uptime: () => time.uptime,
    documents: createMemoryDocuments(),
    media: createMemoryMedia(),
    network,
    billing: createFakeBilling(() => time.now),
    cloud: createMemoryCloud(server, network),
    filePicker: createMemoryFilePicker(),
    DateTimeDialog: TypedDateTimeDialog,
  } satisfies Services;

  async function launch() {
    services.splash.showing = true;
    await setAppState('active');
    await renderAsync(<App services={services} />);
    await settle();
  }

  return {
    services,
    server,
    launch,
    /** Kills the app and opens it again on the same storage. */
    async relaunch() {
      await screen.unmountAsync();
      await launch();
    },
    /** Switches the phone off and on, and opens the app. */
    async restart() {
      await screen.unmountAsync();
      time.uptime = 0;
      await launch();
    },
    /** Jumps the clock, then runs only enough timers to tick and clear toasts, so hours are cheap. */
    async wait(ms: number) {
      time.now += ms;
      time.uptime += ms;
      await settle(Math.min(Math.max(ms, TICK_MS), LONGEST_TIMER_MS));
    },
    setClock(iso: string) {
      time.now = Date.parse(iso);
    },
    setZone(name: string) {
      time.zone = name;
    },
    showAppSwitcher: () => setAppState('inactive'),
    background: () => setAppState('background'),
    foreground: () => setAppState('active'),
  };
}

export type Phone = ReturnType<typeof createPhone>;
