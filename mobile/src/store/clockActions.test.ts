import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { aJob, at, daysOf } from '../../../test/builders';
import { clockIn, clockOut, endBreak, startBreak } from './clockActions';
import { openRecordStore } from './openRecordStore';
import { fileShift } from './shiftDays';
import { jobsSlot, openShiftSlot, shiftDaySlot } from './slots';

const DETAILS = { rateId: 'rate', type: 'normal', note: '' };
let now;
let storage;
let store;

function setTime(time) {
  now = at(`2026-03-02 ${time}`);
}

beforeEach(async () => {
  setTime('09:00');
  storage = createMemoryStorage();
  store = await openRecordStore(storage, {
    now: () => now,
    zone: () => 'Europe/London',
  });
  await store.change(draft => draft.write(jobsSlot, [aJob()]));
  await clockIn(store, 'job', DETAILS);
  setTime('12:00');
});

test('a second clock-in keeps the first shift', async () => {
  await clockIn(store, 'job', DETAILS);
  expect((await store.read(openShiftSlot)).start).toBe(at('2026-03-02 09:00'));
});

test('two break taps at once make one break', async () => {
  await Promise.all([startBreak(store), startBreak(store)]);
  expect((await store.read(openShiftSlot)).breaks).toHaveLength(1);
});

test('two clock-outs at once store one shift', async () => {
  await Promise.all([clockOut(store, DETAILS), clockOut(store, DETAILS)]);
  expect(await store.read(shiftDaySlot('2026-03-02'))).toHaveLength(1);
});

test('clocking out ends a running break', async () => {
  await startBreak(store);
  setTime('12:30');
  const { breaks } = await clockOut(store, DETAILS);
  expect(breaks).toMatchObject([
    { start: at('2026-03-02 12:00'), end: at('2026-03-02 12:30') },
  ]);
});

test('an end set before the running break drops that break', async () => {
  await startBreak(store);
  const { breaks } = await clockOut(store, DETAILS, at('2026-03-02 11:00'));
  expect(breaks).toEqual([]);
});

test('a clock set back during a break makes no negative break', async () => {
  await startBreak(store);
  setTime('11:00');
  await endBreak(store);
  expect((await store.read(openShiftSlot)).breaks).toEqual([]);
});

test('a clock set back before the start stores no shift', async () => {
  setTime('08:00');
  await expect(clockOut(store, DETAILS)).rejects.toMatchObject({
    problem: { code: 'endNotAfterStart' },
  });
});

test('a failed change does not block the next one', async () => {
  storage.failWrites = true;
  await expect(startBreak(store)).rejects.toThrow('failures.notSaved');
  storage.failWrites = false;
  expect(await clockOut(store, DETAILS)).toMatchObject({
    end: at('2026-03-02 12:00'),
    breaks: [],
  });
});

test('a clock-out writes under 1 KB beside a year of long notes', async () => {
  const year = daysOf(Array(365).fill(8), {
    date: '2025-03-02',
    note: 'x'.repeat(2000),
  });
  await store.change(async draft => {
    for (const shift of year) {
      await fileShift(draft, shift, now);
    }
  });
  await clockOut(store, DETAILS);
  expect(JSON.stringify(storage.writes.at(-1)).length).toBeLessThan(1000);
});

test('an end set inside a finished break cuts that break short', async () => {
  await startBreak(store);
  setTime('20:00');
  await endBreak(store);
  const { breaks } = await clockOut(store, DETAILS, at('2026-03-02 13:00'));
  expect(breaks).toMatchObject([
    { start: at('2026-03-02 12:00'), end: at('2026-03-02 13:00') },
  ]);
});
