import { aJob, aShift, at, daysOf } from '../../../../test/builders';
import { forecastMonth } from './forecastMonth';

const WEEK = [8, 8, 8, 8, 8, 0, 0];
const twice = (week, options?) => daysOf([...week, ...week], options);
const forecast = (finished, jobs = [aJob()], more = {}) =>
  forecastMonth(jobs, {
    finished,
    planned: [],
    openShift: null,
    today: '2026-03-16',
    now: at('2026-03-16 09:00'),
    ...more,
  });

test('adds the remaining days, today too, to what is earned', () => {
  expect(forecast(twice(WEEK))).toMatchObject({
    earned: { shifts: 10, pay: 1600 },
    expected: { shifts: 12, pay: 1920 },
    total: { workedMin: 10560, pay: 3520 },
    basis: { shifts: 10, since: '2026-03-02' },
  });
});

test('today is not expected again once it is worked', () => {
  expect(forecast(daysOf([...WEEK, ...WEEK, 8])).total.pay).toBe(3520);
});

test('the shift on the clock counts once, at its usual length', () => {
  const openShift = aShift({ date: '2026-03-16', from: '08:00', to: null });
  expect(forecast(twice(WEEK), [aJob()], { openShift }).total.pay).toBe(3520);
});

test('expected shifts earn weekly overtime', () => {
  expect(forecast(twice([8, 8, 8, 8, 8, 8, 0])).expected).toMatchObject({
    otMin: 960,
    pay: 2400,
  });
});

test('expected nights earn night pay', () => {
  expect(forecast(twice(WEEK, { from: '22:00' })).expected.pay).toBe(2400);
});

test('each job follows its own pattern', () => {
  const shifts = [
    ...twice(WEEK),
    ...daysOf([4, 0, 0, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0, 4], {
      jobId: 'bar',
      date: '2026-02-28',
    }),
  ];
  expect(
    forecast(shifts, [aJob(), aJob({ id: 'bar', rate: 10 })]).expected,
  ).toMatchObject({ shifts: 14, pay: 2000 });
});

test('an archived job keeps what it earned and is not projected', () => {
  expect(forecast(twice(WEEK), [aJob({ archived: true })])).toMatchObject({
    total: { pay: 1600 },
    jobsWithoutPattern: [],
  });
});

test('a monthly salary is not extrapolated', () => {
  const job = aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } });
  expect(forecast(twice(WEEK), [job]).total.pay).toBeCloseTo(3000);
});

test('a weekly salary is shared with the next month', () => {
  const job = aJob({
    rules: { rateType: 'fixed', fixedAmount: 500, fixedPeriod: 'week' },
  });
  expect(forecast(twice(WEEK), [job]).total.pay).toBeCloseTo(2200);
});

test.each([
  ['two shifts', daysOf([8, 8])],
  ['less than a week', daysOf([8, 8, 8], { date: '2026-03-12' })],
  [
    'a job last worked over four weeks ago',
    twice(WEEK, { date: '2026-01-26' }),
  ],
])('%s is too little to go by', (_, shifts) => {
  expect(forecast(shifts)).toMatchObject({
    basis: null,
    expected: { shifts: 0 },
  });
});

test('planned shifts count without any history', () => {
  const planned = daysOf([8, 8, 8], { date: '2026-03-23' });
  expect(forecast([], [aJob()], { planned })).toMatchObject({
    earned: { pay: 0 },
    expected: { pay: 480 },
  });
});

test('a rota’s days off are not filled from the pattern', () => {
  const planned = daysOf([8, 8, 8, 8, 0, 0, 0, 0, 8, 8, 8, 8], {
    date: '2026-03-16',
  });
  expect(forecast(twice(WEEK), [aJob()], { planned }).expected.shifts).toBe(8);
});

test('one planned Saturday comes on top of the pattern', () => {
  const planned = [aShift({ date: '2026-03-21' })];
  expect(forecast(twice(WEEK), [aJob()], { planned }).expected.pay).toBe(2160);
});

test('a planned shift that is being worked counts once', () => {
  const planned = [aShift({ date: '2026-03-16', to: '16:00' })];
  const openShift = aShift({ date: '2026-03-16', from: '08:30', to: null });
  expect(forecast([], [aJob()], { planned, openShift }).total.pay).toBe(150);
});
