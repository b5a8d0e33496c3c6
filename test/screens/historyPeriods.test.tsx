import { screen } from '@testing-library/react-native';
import { aJob, aShift, daysOf } from '../builders';
import { tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { expectTotal, openHistory, shiftRows, swipeAway } from './historySteps';
import { launchWith } from './journeys';

const shiftsOn = (...dates) => dates.map(date => aShift({ date }));

test('an empty history offers to add a shift', async () => {
  await openHistory();
  expectText('No shifts yet');
  expect(screen.getByRole('button', { name: 'Add shift' })).toBeOnTheScreen();
});

test('totals show overtime, its amount and each job', async () => {
  await openHistory({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Bar', rate: 10 })],
    shifts: [...daysOf([10]), aShift({ jobId: 'bar', date: '2026-03-03' })],
  });
  await tap('By job');
  expectTotal('£300.00');
  expectLabel('Overtime, 2 h');
  expectLabel('Overtime pay included, £60.00');
  expectLabel('Bar, 8 h, £80.00');
});

test('a night shift from 30 April is wholly April’s', async () => {
  await openHistory({
    now: '2026-05-04T09:00:00Z',
    shifts: [aShift({ date: '2026-04-30', from: '22:00', to: '06:00' })],
  });
  expectText('No shifts in this period');
  await tap('Previous month');
  expectTotal('£200.00');
  expectLabel(/22:00 – 06:00, ends the next day/);
});

test('the week of 31 December 2026 is one week', async () => {
  await openHistory({
    now: '2027-01-03T20:00:00Z',
    shifts: shiftsOn('2026-12-27', '2026-12-31', '2027-01-02'),
  });
  await tap('Week');
  expectText('28 Dec 2026 – 3 Jan 2027');
  expectTotal('£320.00');
});

test.each([
  [1, '2 Mar – 8 Mar 2026', '£160.00'],
  [0, '8 Mar – 14 Mar 2026', '£320.00'],
])(
  'on a Sunday, with weeks from day %i, last week is %s',
  async (weekStartsOn, title, pay) => {
    await openHistory({
      now: '2026-03-15T20:00:00Z',
      locale: { weekStartsOn },
      shifts: shiftsOn('2026-03-08', '2026-03-14', '2026-03-15'),
    });
    await tap('Week');
    await tap('Previous week');
    expectText('Last week');
    expectText(title);
    expectTotal(pay);
  },
);

test('a week split across two months keeps its overtime', async () => {
  await openHistory({
    now: '2026-05-04T09:00:00Z',
    shifts: daysOf([8, 8, 8, 8, 8, 8], { date: '2026-04-27' }),
  });
  expectLabel('Overtime, 8 h');
  expectTotal('£400.00');
});

test('changing the phone’s zone changes nothing', async () => {
  const phone = await openHistory({
    shifts: [aShift({ date: '2026-03-01', from: '01:00', to: '07:00' })],
  });
  phone.setZone('America/Los_Angeles');
  await phone.relaunch();
  await tap('History');
  expectLabel(/1 Mar, 01:00 – 07:00/);
  expectTotal('£145.00');
});

test('a year is grouped by month', async () => {
  await openHistory({
    shifts: shiftsOn('2026-01-05', '2026-01-20', '2026-03-02'),
  });
  await tap('Year');
  expectText('January 2026');
  expectText('16 h · £320.00');
});

test('an empty period leads to the latest shifts that remain, and back', async () => {
  await openHistory({ shifts: shiftsOn('2025-10-06', '2026-03-02') });
  await swipeAway(/2 Mar/);
  await tap('Go to latest shifts');
  expectText('October 2025');
  await tap('Back to today');
  expectText('March 2026');
});

test('opening a month reads only the weeks around it', async () => {
  const phone = await launchWith({
    shifts: shiftsOn('2024-01-08', '2026-03-02'),
  });
  const getMany = jest.spyOn(phone.services.storage, 'getMany');
  await tap('History');
  const keys = getMany.mock.calls
    .flat(2)
    .filter(key => key.startsWith('shifts/'));
  expect(keys.sort()[0]).toBe('shifts/2026-02-22');
});

test('a failed read can be tried again', async () => {
  const phone = await openHistory({
    shifts: shiftsOn('2026-01-05', '2026-03-13'),
  });
  phone.services.storage.failReads = true;
  await tap('Year');
  expectText('Shifts could not be shown');
  phone.services.storage.failReads = false;
  await tap('Try again');
  expect(shiftRows()).toHaveLength(2);
});
