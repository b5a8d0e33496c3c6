import { clockTimeOf, HOUR } from '@shiftworth/pay';
import { findShiftProblem, templateSchema } from '@shiftworth/records';
import { aJob, aShift, at } from '../../../../test/builders';
import { shiftFromTemplate, templateFromShift } from './templates';

const planner = {
  jobs: [aJob()],
  zone: 'Europe/London',
  isPremium: true,
  newId: () => 'id',
};
const templateOf = options =>
  templateSchema.parse({
    ...templateFromShift(aShift(options)),
    id: 't',
    name: 'T',
  });

test.each([
  ['2026-03-28', 7],
  ['2026-10-24', 9],
])('a night on %s keeps its clock times and lasts %i hours', (date, hours) => {
  const { start, end, zone } = shiftFromTemplate(
    templateOf({ from: '22:00', to: '06:00' }),
    date,
    planner,
  );
  expect([
    clockTimeOf(start, zone),
    clockTimeOf(end, zone),
    (end - start) / HOUR,
  ]).toEqual(['22:00', '06:00', hours]);
});

test('breaks in the hour that the clocks skip stay valid', () => {
  const night = templateOf({
    from: '22:00',
    to: '06:00',
    breaks: [
      ['01:15', '01:45'],
      ['02:15', '02:30'],
    ],
  });
  const shift = shiftFromTemplate(night, '2026-03-28', planner);
  expect(shift.breaks).toHaveLength(2);
  expect(findShiftProblem(shift, [], 0)).toBeUndefined();
});

test('a template made on a short night has the usual length', () => {
  expect(
    templateOf({ date: '2026-03-28', from: '22:00', to: '06:00' }).lengthMin,
  ).toBe(480);
});

test('a shift over 24 hours keeps its length, type and paid break', () => {
  const template = templateOf({
    type: 'h24',
    end: at('2026-03-03 12:00'),
    breaks: [['13:00', '13:30', 'paid']],
  });
  expect(shiftFromTemplate(template, '2026-04-01', planner)).toMatchObject({
    type: 'h24',
    end: at('2026-04-02 12:00'),
    breaks: [
      {
        start: at('2026-04-01 13:00'),
        end: at('2026-04-01 13:30'),
        paid: true,
      },
    ],
  });
});

test.each([
  [true, false, 'extra'],
  [false, false, 'rate'],
  [true, true, 'rate'],
])(
  'with premium %s and the extra rate retired %s, the rate is %s',
  (isPremium, retired, rateId) => {
    const [base] = aJob().rates;
    const jobs = [aJob({ rates: [base, { ...base, id: 'extra', retired }] })];
    expect(
      shiftFromTemplate(templateOf({ rateId: 'extra' }), '2026-04-01', {
        ...planner,
        jobs,
        isPremium,
      }).rateId,
    ).toBe(rateId);
  },
);
