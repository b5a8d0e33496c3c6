import { aJob, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: 'double time follows overtime',
    hours: 13,
    lines: { regular: 160, overtime: 120, doubleTime: 40 },
  },
  {
    name: 'double time has its own multiplier',
    rules: { doubleTimeMultiplier: 3 },
    hours: 13,
    lines: { regular: 160, overtime: 120, doubleTime: 60 },
  },
  {
    name: 'double time needs no daily overtime before it',
    rules: { dailyOtThresholdMin: null },
    hours: 13,
    lines: { regular: 240, doubleTime: 40 },
  },
  {
    name: 'a salary earns both on top',
    rules: { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' },
    hours: 13,
    lines: { salary: 1000, overtime: 150, doubleTime: 50 },
  },
  {
    name: 'time past a per-shift amount earns in full',
    rate: 160,
    rules: { rateType: 'shift' },
    hours: 13,
    lines: { shift: 160, overtime: 120, doubleTime: 40 },
  },
  {
    name: 'double time that the amount covers earns only the extra',
    rate: 280,
    rules: { rateType: 'shift', dailyOtThresholdMin: null },
    hours: 14,
    lines: { shift: 280, doubleTimePremium: 40 },
  },
])('$name', ({ rate, rules, hours, lines }) => {
  const job = aJob({ rate, rules: { doubleTimeThresholdMin: 720, ...rules } });
  const [priced] = priceShifts([job], daysOf([hours]), 0);
  expect(priced.lines.map(({ kind, amount }) => [kind, amount])).toEqual(
    Object.entries(lines),
  );
});

test('double time counts the whole day, and is part of overtime', () => {
  const job = aJob({ rules: { doubleTimeThresholdMin: 720 } });
  const shifts = [...daysOf([9]), ...daysOf([4], { from: '18:00' })];
  expect(priceShifts([job], shifts, 0)[1]).toMatchObject({
    otMin: 240,
    otPay: 130,
  });
});
