import { revise } from '@shiftworth/records';
import { aJob } from '../../../test/builders';
import { pricingRange } from './pricingRange';

const wednesday = { from: '2026-04-15', to: '2026-04-15' };
const hourly = aJob();
const monthly = aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } });

function changed(job, change, from) {
  return { ...job, rules: revise(job.rules, change, from) };
}

test.each([
  { name: 'no job needs no more days', jobs: [], expected: wednesday },
  {
    name: 'an hourly job needs its overtime week',
    jobs: [hourly],
    expected: { from: '2026-04-13', to: '2026-04-19' },
  },
  {
    name: 'two jobs need both their weeks',
    jobs: [hourly, aJob({ rules: { weekStartsOn: 0 } })],
    expected: { from: '2026-04-12', to: '2026-04-19' },
  },
  {
    name: 'a monthly salary needs its month',
    jobs: [monthly],
    expected: { from: '2026-04-01', to: '2026-04-30' },
  },
  {
    name: 'a salary that has ended does not',
    jobs: [changed(monthly, { rateType: 'hourly' }, '2026-04-01')],
    expected: { from: '2026-04-13', to: '2026-04-19' },
  },
  {
    name: 'a new first day of the week also needs the week it cut into',
    jobs: [changed(hourly, { weekStartsOn: 0 }, '2026-04-14')],
    expected: { from: '2026-04-06', to: '2026-04-19' },
  },
  {
    name: 'a longer overtime period is needed whole',
    jobs: [
      aJob({ rules: { overtimePeriod: { days: 14, start: '2026-03-09' } } }),
    ],
    expected: { from: '2026-04-06', to: '2026-04-19' },
  },
  {
    name: 'a seventh day needs the weeks that its period cuts through',
    jobs: [
      aJob({
        rules: {
          seventhDay: true,
          overtimePeriod: { days: 10, start: '2026-03-30' },
        },
      }),
    ],
    expected: { from: '2026-04-06', to: '2026-04-19' },
  },
])('$name', ({ jobs, expected }) => {
  expect(pricingRange(jobs, wednesday)).toEqual(expected);
});
