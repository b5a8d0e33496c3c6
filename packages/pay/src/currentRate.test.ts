import { aJob, aPremium, aShift, at, daysOf } from '../../../test/builders';
import { currentRate } from './currentRate';

const SATURDAY = '2026-03-07';
const overtime = { kind: 'overtime', multiplier: 1.5 };
const night = { kind: 'night', multiplier: 1.25 };
const perShift = aJob({ rate: 160, rules: { rateType: 'shift' } });

test.each([
  {
    name: 'at the instant of clock-in',
    now: '09:00',
    expected: { hourly: 20, boosts: [], minutesUntilOvertime: 480 },
  },
  {
    name: 'at the instant overtime starts',
    now: '17:00',
    expected: { hourly: 30, boosts: [overtime], minutesUntilOvertime: 0 },
  },
  {
    name: 'at the instant night starts, in overtime',
    now: '22:00',
    expected: { hourly: 35, boosts: [overtime, night] },
  },
  {
    name: 'at the instant night ends',
    shift: { from: '04:00' },
    now: '06:00',
    expected: { hourly: 20, boosts: [] },
  },
  {
    name: 'on a break that has run into the night',
    shift: { from: '20:00', breaks: [['21:00', null]] },
    now: '22:30',
    expected: { hourly: 25, boosts: [night], minutesUntilOvertime: 420 },
  },
  {
    name: 'with the clock set back before clock-in',
    now: '03:00',
    expected: { hourly: 20, minutesUntilOvertime: 480 },
  },
  {
    name: 'near the weekly threshold',
    others: daysOf([8, 8, 8, 8, 6]),
    now: '10:00',
    expected: { hourly: 20, minutesUntilOvertime: 60 },
  },
  {
    name: 'clocking in after a full week',
    others: daysOf([8, 8, 8, 8, 8]),
    now: '09:00',
    expected: { hourly: 30, minutesUntilOvertime: 0 },
  },
  {
    name: 'with a later shift already logged',
    others: [aShift({ date: SATURDAY, from: '18:00', to: '21:00' })],
    now: '09:00',
    expected: { minutesUntilOvertime: 480 },
  },
  {
    name: 'with both thresholds off',
    job: aJob({
      rules: { dailyOtThresholdMin: null, weeklyOtThresholdMin: null },
    }),
    now: '20:00',
    expected: { hourly: 20, minutesUntilOvertime: null },
  },
  {
    name: 'on call',
    job: aJob({ rules: { onCallHourly: 5 } }),
    shift: { type: 'oncall' },
    now: '23:00',
    expected: { hourly: 5, boosts: [], minutesUntilOvertime: null },
  },
  {
    name: 'on a 24 h shift with its own amount',
    job: aJob({ rules: { shift24Amount: 400 } }),
    shift: { type: 'h24' },
    now: '09:00',
    expected: { hourly: null, minutesUntilOvertime: null },
  },
  {
    name: 'while a per-shift amount covers the time',
    job: perShift,
    now: '09:00',
    expected: { hourly: null, boosts: [], minutesUntilOvertime: 480 },
  },
  {
    name: 'in overtime that a per-shift amount covers',
    job: perShift,
    others: daysOf([8, 8, 8, 8, 8]),
    now: '09:00',
    expected: {
      hourly: null,
      boosts: [{ kind: 'overtimePremium', multiplier: 1.5 }],
    },
  },
  {
    name: 'past the time a per-shift amount covers',
    job: perShift,
    now: '17:00',
    expected: { hourly: 30, boosts: [overtime] },
  },
  {
    name: 'on a salary',
    job: aJob({
      rules: { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' },
    }),
    now: '09:00',
    expected: { hourly: 25, boosts: [] },
  },
  {
    name: 'at the instant double time starts',
    job: aJob({ rules: { doubleTimeThresholdMin: 720 } }),
    now: '21:00',
    expected: { hourly: 40, boosts: [{ kind: 'doubleTime', multiplier: 2 }] },
  },
  {
    name: 'on a seventh day',
    job: aJob({ rules: { seventhDay: true, weekStartsOn: 0 } }),
    others: daysOf([2, 2, 2, 2, 2, 2], { date: '2026-03-01' }),
    now: '09:00',
    expected: { hourly: 30, minutesUntilOvertime: 0 },
  },
  {
    name: 'with a premium per hour',
    job: aJob({
      rules: { premiums: [aPremium({ unit: 'perHour', value: 2 })] },
    }),
    now: '10:00',
    expected: {
      hourly: 22,
      boosts: [{ kind: 'premium', name: 'Weekend', multiplier: null }],
    },
  },
  {
    name: 'when a higher premium beats night',
    job: aJob({
      rules: { premiums: [aPremium()], premiumStacking: 'highest' },
    }),
    shift: { from: '20:00' },
    now: '23:00',
    expected: { hourly: 30, boosts: [{ name: 'Weekend', multiplier: 1.5 }] },
  },
  {
    name: 'in overtime on an average that a night has lifted',
    job: aJob({ rules: { overtimeBase: 'average' } }),
    others: daysOf([8], { from: '22:00' }),
    now: '17:00',
    expected: { hourly: expect.closeTo(31.25), boosts: [overtime] },
  },
  {
    name: 'on a paid break',
    shift: { breaks: [['16:00', null, 'paid']] },
    now: '17:00',
    expected: { hourly: 30, minutesUntilOvertime: 0 },
  },
  {
    name: 'before a start that was rounded up',
    job: aJob({ rules: { roundToMin: 15 } }),
    shift: { from: '05:55' },
    now: '05:56',
    expected: { hourly: 20, boosts: [], minutesUntilOvertime: 480 },
  },
  {
    name: 'after a start that was rounded down',
    job: aJob({ rules: { roundToMin: 15 } }),
    shift: { from: '09:05' },
    now: '16:56',
    expected: { hourly: 20, minutesUntilOvertime: 4 },
  },
])('$name', ({ job = aJob(), others = [], shift, now, expected }) => {
  const open = aShift({ date: SATURDAY, to: null, ...shift });
  const rate = currentRate(job, others, open, at(`${SATURDAY} ${now}`));
  expect(rate).toMatchObject(expected);
});

test('the open shift counts once if it is also among the others', () => {
  const open = aShift({ to: null });
  const rate = currentRate(aJob(), [open], open, at('2026-03-02 10:00'));
  expect(rate.minutesUntilOvertime).toBe(420);
});
