import { aJob, aShift } from '../../../../test/builders';
import { priceAsEarned } from '../priceShifts';

const weekly = { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' };

test.each([
  {
    name: 'an hour earns the salary ÷ contract hours',
    rules: { weeklyOtThresholdMin: 20 * 60 },
    shift: aShift({ to: '10:00' }),
    pay: 50,
  },
  {
    name: 'contract hours are 40 when the weekly threshold is off',
    rules: { weeklyOtThresholdMin: null },
    shift: aShift({ to: '10:00' }),
    pay: 25,
  },
  {
    name: '80 h in 14 days is a contract of 40 h a week',
    rules: {
      weeklyOtThresholdMin: 80 * 60,
      overtimePeriod: { days: 14, start: '2026-03-02' },
    },
    shift: aShift({ to: '10:00' }),
    pay: 25,
  },
  {
    name: 'a month holds 52 ÷ 12 weeks',
    rules: { fixedAmount: 5200, fixedPeriod: 'month' },
    shift: aShift({ to: '10:00' }),
    pay: 30,
  },
  {
    name: 'overtime earns base × multiplier',
    shift: aShift({ to: '19:00' }),
    pay: 275,
  },
  {
    name: 'nights earn no premium',
    shift: aShift({ from: '22:00', to: '06:00' }),
    pay: 200,
  },
])('$name', ({ rules, shift, pay }) => {
  const job = aJob({ rules: { ...weekly, ...rules } });
  expect(priceAsEarned([job], [shift], 0)[0].pay).toBeCloseTo(pay, 9);
});
