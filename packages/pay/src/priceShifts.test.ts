import { revise } from '@shiftworth/records';
import { aJob, aShift, daysOf } from '../../../test/builders';
import { priceShifts } from './priceShifts';

const job = aJob();
const [baseRate] = job.rates;

test.each([
  {
    name: 'a rise applies from its date',
    change: {
      rates: [
        {
          ...baseRate,
          amounts: revise(baseRate.amounts, { amount: 25 }, '2026-03-03'),
        },
      ],
    },
    shifts: daysOf([8, 8]),
    pay: [160, 200],
  },
  {
    name: 'a rule applies from its date',
    change: { rules: revise(job.rules, { otMultiplier: 2 }, '2026-03-03') },
    shifts: daysOf([10, 10]),
    pay: [220, 240],
  },
  {
    name: 'a new first day of the week keeps the hours already worked',
    change: { rules: revise(job.rules, { weekStartsOn: 0 }, '2026-03-05') },
    shifts: daysOf([8, 8, 8, 8, 8, 8]),
    pay: [160, 160, 160, 160, 160, 240],
  },
  {
    name: 'a shift earns its own rate',
    change: {
      rates: [
        baseRate,
        { id: 'lead', label: 'Lead', amounts: [{ from: null, amount: 30 }] },
      ],
    },
    shifts: daysOf([10], { rateId: 'lead' }),
    pay: [330],
  },
])('$name', ({ change, shifts, pay }) => {
  const priced = priceShifts([{ ...job, ...change }], shifts, 0);
  expect(priced.map(shift => shift.pay)).toEqual(pay);
});

test('the shifts of several jobs come back in start order', () => {
  const shifts = [
    aShift({ date: '2026-03-04' }),
    aShift({ date: '2026-03-02' }),
    aShift({ date: '2026-03-03', jobId: 'bar' }),
  ];
  const priced = priceShifts([job, aJob({ id: 'bar' })], shifts, 0);
  expect(priced.map(({ date }) => date)).toEqual([
    '2026-03-02',
    '2026-03-03',
    '2026-03-04',
  ]);
});
