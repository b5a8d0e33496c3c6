import { aJob, daysOf, MONDAY } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';
import { totalsOf } from '../totalsOf';

const shifts = daysOf([10, 10, 10, 10, 10, 0, 0, 8, 8, 8, 8]);

test.each([
  {
    name: 'a short week offsets a long one',
    period: { days: 14, start: MONDAY },
    threshold: 80,
    otHours: 2,
  },
  {
    name: 'periods run back from a later start',
    period: { days: 14, start: '2026-03-30' },
    threshold: 80,
    otHours: 2,
  },
  {
    name: 'a new period starts from nothing',
    period: { days: 14, start: '2026-03-09' },
    threshold: 80,
    otHours: 0,
  },
  {
    name: 'a period need not be whole weeks',
    period: { days: 9, start: MONDAY },
    threshold: 60,
    otHours: 6,
  },
])('$name', ({ period, threshold, otHours }) => {
  const job = aJob({
    rules: {
      dailyOtThresholdMin: null,
      weeklyOtThresholdMin: threshold * 60,
      overtimePeriod: period,
    },
  });
  expect(totalsOf(priceShifts([job], shifts, 0)).otMin / 60).toBe(otHours);
});
