import { aJob } from '../../../test/builders';
import { changeDatesOf, withoutChangeOn } from './job';
import { formFromJob } from './jobForm';
import { changesPay, reviseJob } from './reviseJob';

const APRIL = '2026-04-01';

function edit(job, change, from) {
  const before = formFromJob(job, APRIL);
  return reviseJob(job, before, { ...before, ...change }, from);
}

test('a rise leaves earlier days at the old rate', () => {
  const job = edit(aJob(), { amount: 22 }, APRIL);
  expect(job.rates[0].amounts).toEqual([
    { from: null, amount: 20 },
    { from: APRIL, amount: 22 },
  ]);
});

test('fixing a rule for all shifts keeps an earlier rise', () => {
  const job = edit(
    edit(aJob(), { amount: 22 }, APRIL),
    { otMultiplier: 2 },
    null,
  );
  expect(formFromJob(job, '2026-03-31')).toMatchObject({
    amount: 20,
    otMultiplier: 2,
  });
});

test('moving to a salary keeps the hourly past', () => {
  const job = edit(aJob(), { rateType: 'fixed', amount: 3000 }, APRIL);
  expect(formFromJob(job, '2026-03-31')).toMatchObject({
    rateType: 'hourly',
    amount: 20,
  });
  expect(formFromJob(job, APRIL)).toMatchObject({
    rateType: 'fixed',
    amount: 3000,
  });
});

test('a new name needs no date', () => {
  const before = formFromJob(aJob(), APRIL);
  expect(changesPay(aJob(), before, { ...before, name: 'Depot' })).toBe(false);
});

test('a rate and a rule changed together are one change', () => {
  expect(
    changeDatesOf(edit(aJob(), { amount: 22, otMultiplier: 2 }, APRIL)),
  ).toEqual([APRIL]);
});

test('removing a change gives the job back as it was', () => {
  expect(
    withoutChangeOn(
      edit(aJob(), { amount: 22, otMultiplier: 2 }, APRIL),
      APRIL,
    ),
  ).toEqual(aJob());
});
