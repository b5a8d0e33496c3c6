import { revise } from '@shiftworth/records';
import { aJob, aShift, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';
import { roundMoney } from '../roundMoney';

const weekly = { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' };

function payOf(job, shifts) {
  return priceShifts([job], shifts, 0).map(({ pay }) => roundMoney(pay, 2));
}

test.each([
  {
    name: 'a salary is spread by worked time',
    shifts: daysOf([6, 2]),
    pay: [750, 250],
  },
  {
    name: 'each period with a shift earns it',
    shifts: [aShift(), aShift({ date: '2026-03-16' })],
    pay: [1000, 1000],
  },
  {
    name: 'a monthly salary follows the calendar month',
    rules: { fixedPeriod: 'month' },
    shifts: daysOf([8, 8, 8], { date: '2026-03-30' }),
    pay: [500, 500, 1000],
  },
  { name: 'overtime is paid on top', shifts: daysOf([10]), pay: [1075] },
  {
    name: 'on-call is paid on top, and alone earns the salary',
    rules: { onCallHourly: 5 },
    shifts: [aShift({ type: 'oncall' })],
    pay: [1040],
  },
  {
    name: 'a shift with no time yet still earns it',
    shifts: [aShift({ to: null })],
    pay: [1000],
  },
])('$name', ({ rules, shifts, pay }) => {
  expect(payOf(aJob({ rules: { ...weekly, ...rules } }), shifts)).toEqual(pay);
});

describe('when 3,000 a month changes on 21 April', () => {
  const job = aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } });
  const shifts = daysOf([8, 8], { date: '2026-04-20' });

  test.each([
    {
      name: 'a rise counts by calendar days',
      change: { fixedAmount: 3600 },
      pay: [1600, 1600],
    },
    {
      name: 'a move to hourly pay ends the salary that day',
      change: { rateType: 'hourly' },
      pay: [2000, 160],
    },
    {
      name: 'a move to a weekly salary pays no day twice',
      change: { fixedAmount: 700, fixedPeriod: 'week' },
      pay: [2000, 600],
    },
  ])('$name', ({ change, pay }) => {
    const rules = revise(job.rules, change, '2026-04-21');
    expect(payOf({ ...job, rules }, shifts)).toEqual(pay);
  });
});
