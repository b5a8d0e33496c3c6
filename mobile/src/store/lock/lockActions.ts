import { Failure } from '../../i18n/Failure';
import type { Services } from '../../services';
import type { RecordStore } from '../core/recordStore';
import { lockSlot, type Lock } from './lockSlot';
import { matchesPin, storePin, type StoredPin } from './storedPin';
import { waitLeftMs } from './throttle';

// The slot alone says whether the lock is on, since iOS keeps keystore items after an uninstall.

export async function turnLockOn(
  store: RecordStore,
  { keystore }: Services,
  pin: string,
) {
  await storePin(keystore, pin);
  await reviseLock(store, { ...lockSlot.empty, enabled: true });
}

export async function turnLockOff(store: RecordStore, services: Services) {
  await reviseLock(store, lockSlot.empty);
  await forgetLockSecrets(services);
}

export async function forgetLockSecrets({ keystore, biometrics }: Services) {
  await keystore.clear();
  await biometrics.forget();
}

/** Resolves to whether the PIN is accepted. During a wait, none is. */
export async function tryPin(
  store: RecordStore,
  { uptime }: Services,
  stored: StoredPin,
  pin: string,
): Promise<boolean> {
  // It counts as wrong until it proves right, so killing the app buys no free guess.
  const isCounted = await store.change(async draft => {
    const lock = await draft.read(lockSlot);
    if (waitLeftMs(lock, uptime()) > 0) {
      return false;
    }
    draft.write(lockSlot, {
      ...lock,
      failures: lock.failures + 1,
      failedAt: uptime(),
    });
    return true;
  });
  const isAccepted = isCounted && (await matchesPin(stored, pin));
  if (isAccepted) {
    await reviseLock(store, { failures: 0 });
  }
  return isAccepted;
}

export async function tryBiometrics(
  store: RecordStore,
  { biometrics }: Services,
) {
  const answer = await biometrics.prompt();
  if (answer === 'accepted') {
    await reviseLock(store, { failures: 0 });
  } else if (answer === 'changed') {
    await reviseLock(store, { biometrics: false });
  }
  return answer;
}

export async function turnBiometricsOn(
  store: RecordStore,
  { biometrics }: Services,
) {
  const answer = await biometrics.enrol();
  if (answer === 'accepted') {
    await reviseLock(store, { biometrics: true });
  } else if (answer !== 'cancelled') {
    throw new Failure('lock.biometrics.notEnrolled');
  }
}

export async function turnBiometricsOff(
  store: RecordStore,
  { biometrics }: Services,
) {
  await reviseLock(store, { biometrics: false });
  await biometrics.forget();
}

function reviseLock(store: RecordStore, changes: Partial<Lock>) {
  return store.change(draft =>
    draft.update(lockSlot, lock => ({ ...lock, ...changes })),
  );
}
