import { priceScenarios } from './priceScenarios';
import published from './published.json';

const shift = { start: '2026-03-02T08:00:00Z', end: '2026-03-02T18:00:00Z' };
const scenario = {
  name: 'ten hours',
  zone: 'Europe/London',
  job: { rate: 20 },
  shifts: [shift],
};

function price(...scenarios: object[]) {
  return priceScenarios(JSON.stringify(scenarios));
}

describe('published examples', () => {
  test.each(published)('$name', example => {
    expect(price(example)).toMatchObject({
      answers: [example.expect],
      problems: [],
    });
  });
});

test('a missing rule has its default', () => {
  expect(price(scenario).answers).toEqual([
    {
      name: 'ten hours',
      workedMin: 600,
      otMin: 120,
      nightMin: 0,
      pay: '220.00',
    },
  ]);
});

test('a shift can have its own rate', () => {
  const { answers } = price({ ...scenario, shifts: [{ ...shift, rate: 30 }] });
  expect(answers).toMatchObject([{ pay: '330.00' }]);
});

test.each([
  [
    'a field overrides its preset',
    { preset: 'us-federal', dailyOtThresholdMin: 540 },
    '210.00',
  ],
  ['a hospital needs no start date', { preset: 'us-hospital' }, '220.00'],
  [
    'a premium may run to 24:00',
    { premiums: [{ from: '17:00', to: '24:00', percent: 25 }] },
    '225.00',
  ],
  ['a premium may always apply', { premiums: [{ perHour: 1 }] }, '230.00'],
  [
    'a premium may follow holidays',
    {
      holidays: ['2026-03-02'],
      premiums: [{ onHolidays: true, percent: 100 }],
    },
    '420.00',
  ],
])('%s', (_name, rules, pay) => {
  expect(
    price({ ...scenario, job: { rate: 20, ...rules } }).answers,
  ).toMatchObject([{ pay }]);
});

test.each([
  ['an unknown preset', { job: { rate: 20, preset: 'mars' } }, 'job.preset'],
  [
    'a premium with no amount',
    { job: { rate: 20, premiums: [{ days: [0] }] } },
    'percent or perHour',
  ],
  ['an unknown zone', { zone: 'Mars/Olympus' }, 'Expected a zone'],
  ['an unknown rule', { job: { rate: 20, overtime: 2 } }, '"overtime"'],
  ['a missing rate', { job: {} }, 'needs a rate'],
  ['a negative rate', { job: { rate: -1 } }, 'job.rate'],
  ['a bare time', { shifts: [{ ...shift, end: '18:00' }] }, 'shifts[0].end'],
  [
    'an empty shift',
    { shifts: [{ ...shift, end: shift.start }] },
    'must end after',
  ],
])('%s is reported', (_name, mistake, message) => {
  expect(price({ ...scenario, ...mistake })).toEqual({
    answers: [],
    problems: [expect.stringContaining(message)],
  });
});

test('a bad scenario does not stop the others', () => {
  expect(price({}, scenario)).toMatchObject({
    answers: [{ name: 'ten hours' }],
    problems: [expect.stringContaining('Scenario 1 was not priced')],
  });
});

test('a file that is not a list is refused', () => {
  expect(() => priceScenarios('{}')).toThrow('Expected a list of scenarios');
});
