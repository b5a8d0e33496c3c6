import { aJob, aPremium, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

const lead = {
  id: 'lead',
  label: 'Lead',
  amounts: [{ from: null, amount: 35 }],
};

// Monday is 10 h, which is 220 at its own rate.
test.each([
  { name: 'one rate is its own average', mondayPay: 220 },
  {
    name: 'a later shift at another rate moves it',
    others: daysOf([0, 5], { rateId: 'lead' }),
    mondayPay: 225,
  },
  {
    name: 'the next week does not',
    others: daysOf([5], { rateId: 'lead', date: '2026-03-09' }),
    mondayPay: 220,
  },
  {
    name: 'a premium lifts it',
    rules: { premiums: [aPremium({ value: 30 })] },
    others: daysOf([0, 0, 0, 0, 0, 5]),
    mondayPay: 222,
  },
  {
    name: 'double time adds a whole average',
    rules: { doubleTimeThresholdMin: 540 },
    others: daysOf([0, 5], { rateId: 'lead' }),
    mondayPay: 237.5,
  },
  {
    name: 'extras are outside it',
    others: daysOf([0, 5], { tips: 100, bonus: 100 }),
    mondayPay: 220,
  },
  {
    name: 'leave is outside it',
    others: daysOf([0, 5], { rateId: 'lead', type: 'leave' }),
    mondayPay: 220,
  },
  {
    name: 'on-call at its own rate is outside it',
    rules: { onCallHourly: 5 },
    others: daysOf([0, 5], { type: 'oncall' }),
    mondayPay: 220,
  },
  {
    name: 'a short shift at a flat amount lifts it',
    rate: 160,
    rules: { rateType: 'shift' },
    others: daysOf([0, 2]),
    mondayPay: 230,
  },
  {
    name: 'a salary counts at its hourly base',
    rules: { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' },
    mondayPay: 1075,
  },
])('$name', ({ rate, rules, others = [], mondayPay }) => {
  const job = aJob({ rate, rules: { overtimeBase: 'average', ...rules } });
  const jobs = [{ ...job, rates: [...job.rates, lead] }];
  expect(priceShifts(jobs, [...daysOf([10]), ...others], 0)[0].pay).toBe(
    mondayPay,
  );
});
