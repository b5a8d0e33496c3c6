import { screen } from '@testing-library/react-native';
import { ApiError } from '@shiftworth/api';
import { DAY, HOUR } from '@shiftworth/pay';
import { accountSlot } from '../../mobile/src/store/account/accountSlot';
import { createRecordStore } from '../../mobile/src/store/core/recordStore';
import { daysOf } from '../builders';
import { settle, tap } from '../support';
import { expectText } from './expectations';
import { launchWith, setOnline } from './journeys';

const SWITCH = 'Share and compare';
const GROUP = { week: '2026-03-09', currency: 'GBP', rateType: 'hourly' };

async function openCommunity() {
  await tap('Stats');
  await tap('Community');
}

/** 24 hours at 20 last week, and a shift this week. Peers work from 10 hours at 15 upwards. */
async function launch({ peers = 0, ...options } = {}) {
  const phone = await launchWith({
    premium: true,
    signedIn: true,
    now: '2026-03-17T09:00:00+00:00',
    shifts: daysOf([8, 8, 8, 0, 0, 0, 0, 6], { date: GROUP.week }),
    ...options,
  });
  const { records } = phone.server.community;
  for (let peer = 0; peer < peers; peer++) {
    records.add({ ...GROUP, hours: 10 + peer, hourlyPay: 15 + peer });
  }
  const { handle } = phone.server;
  const before = {};
  const calls = jest
    .spyOn(phone.server, 'handle')
    .mockImplementation(async (userId, name, request) => {
      await before[name]?.();
      return handle(userId, name, request);
    });
  return {
    ...phone,
    records,
    before,
    forgetRequests: () => calls.mockClear(),
    figuresSent: () =>
      calls.mock.calls.filter(([, , request]) => 'hours' in request),
  };
}

async function join(options?) {
  const phone = await launch(options);
  await openCommunity();
  await tap(SWITCH);
  return phone;
}

test('it is off at first, says what it would send, and sends nothing', async () => {
  const phone = await launch();
  await openCommunity();
  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();
  expectText('Exactly what is sent');
  expect(phone.figuresSent()).toEqual([]);
});

test('opting in sends the finished week and nothing else', async () => {
  const { records } = await join();
  const id = expect.any(String);
  expect([...records]).toEqual([
    { ...GROUP, hours: 24, hourlyPay: 20, hoursId: id, payId: id },
  ]);
});

test('a week is sent once, and the next when it has ended', async () => {
  const phone = await join();
  phone.forgetRequests();
  await phone.relaunch();
  expect(phone.figuresSent()).toEqual([]);
  await phone.background();
  await phone.wait(6 * DAY);
  await phone.foreground();
  await settle();
  expect([...phone.records].map(({ hours }) => hours)).toEqual([24, 6]);
});

test('a group of 19 is not enough', async () => {
  await join({ peers: 18 });
  expectText('Not enough data yet');
});

test('a group of 20 shows both percentiles', async () => {
  await join({ peers: 19 });
  expectText(/more hours than 70% of/);
  expectText(/more an hour than 25% of/);
});

test('a week with no shifts says so and is not sent', async () => {
  const phone = await join({ shifts: [] });
  expectText('No shifts last week');
  expect(phone.figuresSent()).toEqual([]);
});

test('the week waits for a Sunday night shift to end', async () => {
  const phone = await launch({
    now: '2026-03-15T22:00:00+00:00',
    shifts: daysOf([8], { date: GROUP.week }),
  });
  await tap('Clock in');
  await phone.wait(4 * HOUR);
  await openCommunity();
  await tap(SWITCH);
  expectText('Last week is not finished');
  expect(phone.figuresSent()).toEqual([]);
});

test('a failed upload is retried when back online', async () => {
  const phone = await launch();
  phone.before.uploadWeekly = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('unreachable'));
  await openCommunity();
  await tap(SWITCH);
  await setOnline(phone, false);
  expect(phone.records.size).toBe(0);
  await setOnline(phone, true);
  expectText('Last week has been sent.');
});

test('a failed comparison can be tried again', async () => {
  const phone = await launch({ peers: 19 });
  phone.before.getPercentiles = () =>
    Promise.reject(new ApiError('serverFault'));
  await openCommunity();
  await tap(SWITCH);
  delete phone.before.getPercentiles;
  await tap('Try again');
  expectText('Weekly hours');
});

test('opting out offline removes the records later, even after a relaunch', async () => {
  const phone = await join();
  await setOnline(phone, false);
  await tap(SWITCH);
  expectText(/^Sharing has stopped/);
  await phone.relaunch();
  expect(phone.records.size).toBe(1);
  await setOnline(phone, true);
  expect(phone.records.size).toBe(0);
});

test('opting out during a slow upload leaves nothing behind', async () => {
  const phone = await launch();
  phone.before.uploadWeekly = () => new Promise(done => setTimeout(done, 2000));
  await openCommunity();
  await tap(SWITCH);
  await tap(SWITCH);
  await settle(5000);
  expect(phone.records.size).toBe(0);
  expect(screen.queryByText(/^Sharing has stopped/)).toBeNull();
});

test('opting out works after Premium has lapsed', async () => {
  const phone = await join();
  await phone.wait(40 * DAY);
  await phone.relaunch();
  await openCommunity();
  expectText('This is part of Premium.');
  await tap(SWITCH);
  expect(phone.records.size).toBe(0);
});

test('another account on the phone sends nothing', async () => {
  const phone = await join();
  const { cloud, storage, clock } = phone.services;
  await screen.unmountAsync();
  const user = await cloud.auth.createAccount('kim@example.com', 'day-shift-9');
  await createRecordStore(storage, clock).change(draft =>
    draft.write(accountSlot, { ...user, expired: false }),
  );
  phone.forgetRequests();
  phone.setClock('2026-03-24T09:00:00+00:00');
  await phone.launch();
  await openCommunity();
  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();
  expect(phone.figuresSent()).toEqual([]);
});

test('offline, a free user reads "Needs internet" and cannot opt in', async () => {
  const phone = await launch({ premium: false, signedIn: false });
  await setOnline(phone, false);
  await openCommunity();
  expectText('Needs internet');
  expect(screen.getByRole('switch', { name: SWITCH })).toBeDisabled();
});
