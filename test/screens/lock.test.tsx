import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import {
  turnBiometricsOn,
  turnLockOn,
} from '../../mobile/src/store/lock/lockActions';
import { storePin } from '../../mobile/src/store/lock/storedPin';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { fill, settle, tap, type Phone } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith, LOGIN, phoneWith } from './journeys';

const PIN = '2580';
const today = () => screen.queryByLabelText('Clock in');

async function enter(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await settle();
}

async function guessWrong(times: number) {
  for (let guess = 0; guess < times; guess++) await enter('0000');
}

async function launchLocked(biometricAnswer?, options?) {
  const phone = await phoneWith(options);
  const { services } = phone;
  const store = await openRecordStore(services.storage, services.clock);
  await turnLockOn(store, services, PIN);
  if (biometricAnswer) {
    await turnBiometricsOn(store, services);
    services.biometrics.answer = biometricAnswer;
  }
  await phone.launch();
  return phone;
}

async function launchUnlocked() {
  const phone = await launchLocked();
  await enter(PIN);
  return phone;
}

async function leaveFor(phone: Phone, seconds: number) {
  await phone.background();
  await phone.wait(seconds * 1000);
  await phone.foreground();
  await settle();
}

async function openLockSettings() {
  await tap('Settings');
  await tap('App lock');
}

async function choosePin(pin: string, repeated = pin) {
  await enter(pin);
  await tap('Continue');
  await enter(repeated);
}

describe('locking', () => {
  test('check 6: after 61 s away the lock shows, and the PIN opens Today', async () => {
    const phone = await launchWith();
    await openLockSettings();
    await tap('Lock with a PIN');
    await choosePin(PIN);
    await leaveFor(phone, 61);
    expectText('Enter your PIN');
    await enter(PIN);
    expect(today()).toBeOnTheScreen();
  });

  test('59 s away does not lock', async () => {
    await leaveFor(await launchUnlocked(), 59);
    expect(today()).toBeOnTheScreen();
  });

  test('setting the clock back while away still locks', async () => {
    const phone = await launchUnlocked();
    await phone.background();
    await phone.wait(600_000);
    phone.setClock('2026-03-16T09:00:10Z');
    await phone.foreground();
    expect(today()).toBeNull();
  });

  test('the app switcher shows nothing of the app', async () => {
    const phone = await launchUnlocked();
    await phone.showAppSwitcher();
    expect(today()).toBeNull();
    expect(phone.services.appSwitcher.hidden).toBe(true);
  });

  test('a sheet is hidden by the lock and gone after it', async () => {
    const phone = await launchUnlocked();
    await tap('Clock in');
    await phone.wait(3_600_000);
    await tap('Clock out');
    expectLabel('Close');
    await leaveFor(phone, 61);
    expect(screen.queryAllByText(/£/)).toEqual([]);
    await enter(PIN);
    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  test('an editor keeps its unsaved input, without its keyboard', async () => {
    const phone = await launchUnlocked();
    await tap('Add past shift');
    await fill('Note', 'Covered for Sam');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveFor(phone, 61);
    expect(dismiss).toHaveBeenCalled();
    await enter(PIN);
    expect(screen.getByDisplayValue('Covered for Sam')).toBeOnTheScreen();
  });

  test('Android’s back stops at the lock', async () => {
    const phone = await launchUnlocked();
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await leaveFor(phone, 61);
    platform.restore();
    const [, pressBack] = listen.mock.lastCall;
    await act(async () => expect(pressBack()).toBe(true));
    expectText('Enter your PIN');
  });
});

describe('wrong PINs', () => {
  test('five start a 30 s wait, and the next doubles it', async () => {
    const phone = await launchLocked();
    await guessWrong(5);
    await enter(PIN);
    expectText('Try again in 30 s');
    await phone.wait(30_000);
    await guessWrong(1);
    expectText('Try again in 60 s');
  });

  test.each(['2020-01-01T00:00:00Z', '2030-01-01T00:00:00Z'])(
    'the wait is the same after a relaunch with the clock at %s',
    async time => {
      const phone = await launchLocked();
      await guessWrong(5);
      await phone.wait(10_000);
      phone.setClock(time);
      await phone.relaunch();
      expectText('Try again in 20 s');
    },
  );

  test('restarting the phone neither ends nor stretches the wait', async () => {
    const phone = await launchLocked();
    await phone.wait(3_600_000);
    await guessWrong(5);
    await phone.restart();
    expectText('Try again in 30 s');
  });

  test('a try that cannot be counted is not judged', async () => {
    const phone = await launchLocked();
    phone.services.storage.failWrites = true;
    await enter(PIN);
    expectText(/could not be saved/);
    expect(today()).toBeNull();
  });

  test.each(['Change PIN', 'Lock with a PIN'])(
    '“%s” shares the wait',
    async row => {
      const phone = await launchUnlocked();
      await openLockSettings();
      await tap(row);
      await guessWrong(5);
      await phone.relaunch();
      expectText('Try again in 30 s');
    },
  );
});

describe('the PIN', () => {
  test('must be repeated exactly', async () => {
    await launchWith();
    await openLockSettings();
    await tap('Lock with a PIN');
    await choosePin('1234', '1235');
    expectText(/The two PINs were different/);
  });

  test('can be changed to six digits', async () => {
    const phone = await launchUnlocked();
    await openLockSettings();
    await tap('Change PIN');
    await enter(PIN);
    await choosePin('135790');
    await phone.relaunch();
    await enter('135790');
    expect(today()).toBeOnTheScreen();
  });

  test('turns the lock off', async () => {
    const phone = await launchUnlocked();
    await openLockSettings();
    await tap('Lock with a PIN');
    await enter(PIN);
    await phone.relaunch();
    expect(today()).toBeOnTheScreen();
  });

  test('is kept as a salted hash', async () => {
    const { keystore } = (await phoneWith()).services;
    await storePin(keystore, '135790');
    const first = await keystore.read();
    await storePin(keystore, '135790');
    expect(first).not.toMatch(/\b135790\b/);
    expect(await keystore.read()).not.toContain(JSON.parse(first).hash);
  });

  test('of an earlier install locks nothing', async () => {
    const phone = await launchLocked();
    await phone.services.storage.clear();
    await phone.relaunch();
    expectText('Get started');
  });

  test('gone from the keystore leaves the app locked, with a way out', async () => {
    const phone = await launchLocked();
    await phone.services.keystore.clear();
    await phone.relaunch();
    expectText('This phone can’t read your PIN');
    expectText('Forgot PIN');
    expect(today()).toBeNull();
  });

  test('once forgotten, goes with all data after a typed word', async () => {
    const phone = await launchLocked();
    await tap('Forgot PIN');
    expect(screen.getByLabelText('Erase all data')).toBeDisabled();
    await fill('Type ERASE to confirm', 'erase');
    await tap('Erase all data');
    expectText('Get started');
    expect(phone.services.storage.values.size).toBe(0);
    expect(await phone.services.keystore.read()).toBeNull();
  });
});

describe('biometrics', () => {
  test('prompt by themselves once turned on', async () => {
    const phone = await launchUnlocked();
    await openLockSettings();
    await tap('Unlock with Face ID');
    await leaveFor(phone, 61);
    expect(today()).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Shiftworth is locked.'],
    ['unavailable', /not available right now/],
    ['changed', /biometrics changed/],
  ])('fall back to the PIN when %s', async (answer, message) => {
    await launchLocked(answer);
    expectText(message);
    await enter(PIN);
    expect(today()).toBeOnTheScreen();
  });
});

describe('a forgotten PIN with a linked account', () => {
  async function forgetPin() {
    const phone = await launchLocked(undefined, { signedIn: true });
    await tap('Forgot PIN');
    await fill('Password', LOGIN.password);
    return phone;
  }

  test('is replaced after a fresh sign-in, with the data kept', async () => {
    const phone = await forgetPin();
    await tap('Sign in');
    await choosePin('1357');
    await phone.relaunch();
    await enter('1357');
    expectText('Warehouse');
  });

  test('is not reset by a new account at the same address', async () => {
    const phone = await forgetPin();
    phone.server.users.set(LOGIN.email, { ...LOGIN, userId: 'stranger' });
    await tap('Sign in');
    expectText('That is not the account this phone is linked to.');
  });
});
