import { aJob } from '../../../test/builders';
import { changeDatesOf, withoutChangeOn } from './job';
import { changesPay } from './jobEdit';
import { formFromJob } from './jobForm';
import { reviseJob } from './reviseJob';

const APRIL = '2026-04-01';

function edit(job, change, from) {
  const before = formFromJob(job, APRIL);
  return reviseJob(job, {
    before,
    after: { ...before, ...change },
    today: APRIL,
    from,
  });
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

const MAY = '2026-05-01';
const PER_SHIFT = { rateType: 'shift', amount: 160 };

test.each([
  {
    name: 'fixing a per-shift amount for all shifts leaves the hourly past alone',
    edits: [
      [PER_SHIFT, APRIL],
      [{ amount: 165 }, null],
    ],
    on: '2026-03-31',
    terms: { rateType: 'hourly', amount: 20 },
  },
  {
    name: 'fixing a monthly salary leaves the weekly past alone',
    edits: [
      [{ rateType: 'fixed', fixedPeriod: 'week', amount: 500 }, null],
      [{ fixedPeriod: 'month', amount: 2400 }, APRIL],
      [{ amount: 2500 }, null],
    ],
    on: '2026-03-31',
    terms: { fixedPeriod: 'week', amount: 500 },
  },
  {
    name: 'a rise today keeps a rise that is still to come',
    edits: [
      [{ amount: 25 }, MAY],
      [{ amount: 21 }, APRIL],
    ],
    on: MAY,
    terms: { amount: 25 },
  },
  {
    name: 'a rise today keeps a coming move to per-shift pay',
    edits: [
      [PER_SHIFT, MAY],
      [{ amount: 21 }, APRIL],
    ],
    on: MAY,
    terms: PER_SHIFT,
  },
  {
    name: 'moving to per-shift pay drops a coming hourly rise',
    edits: [
      [{ amount: 25 }, MAY],
      [PER_SHIFT, APRIL],
    ],
    on: MAY,
    terms: PER_SHIFT,
  },
  {
    name: 'an hourly rate dated after a move to per-shift pay is hourly',
    edits: [
      [PER_SHIFT, MAY],
      [{ amount: 21 }, '2026-06-01'],
    ],
    on: '2026-06-01',
    terms: { rateType: 'hourly', amount: 21 },
  },
  {
    name: 'a new rule holds through a coming change of another',
    edits: [
      [{ nightMultiplier: 1.5 }, MAY],
      [{ otMultiplier: 2 }, APRIL],
    ],
    on: MAY,
    terms: { nightMultiplier: 1.5, otMultiplier: 2 },
  },
])('$name', ({ edits, on, terms }) => {
  const job = edits.reduce(
    (edited, [change, from]) => edit(edited, change, from),
    aJob(),
  );
  expect(formFromJob(job, on)).toMatchObject(terms);
});
