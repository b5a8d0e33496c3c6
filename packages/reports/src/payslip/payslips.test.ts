import { priceShifts } from '@shiftworth/pay';
import { aJob, aShift, daysOf, MONDAY } from '../../../../test/builders';
import { payslipOn, payslipsOf } from './payslips';

const WEEKLY = { frequency: 'weekly', start: MONDAY, paydayAfterDays: 5 };
const period = { from: MONDAY, to: '2026-03-08' };

function sourcesOf(shifts, typed, job = aJob({ paySchedule: WEEKLY })) {
  const check = {
    jobId: 'job',
    period,
    minutes: null,
    settledAmount: 0,
    ...typed,
  };
  return {
    job,
    priced: priceShifts([job], shifts, 0),
    checks: [check],
    digits: 2,
  };
}
const verdict = (...given) => payslipOn(MONDAY, sourcesOf(...given)).verdict;

test('hours that payroll rounded to hundredths still match', () => {
  expect(
    verdict([aShift({ to: '16:20' })], { gross: 146.6, minutes: 439.8 }),
  ).toMatchObject({ status: 'matches', gap: 0.07, missingMin: 0 });
});

test('the same few cents are missing when there was nothing to round', () => {
  expect(verdict([aShift()], { gross: 159.93 })).toMatchObject({
    status: 'short',
    owed: 0.07,
  });
});

test.each([480, 960])(
  '%d minutes match a day of work and a day of leave',
  minutes => {
    const shifts = [aShift(), aShift({ date: '2026-03-03', type: 'leave' })];
    expect(verdict(shifts, { gross: 320, minutes }).missingMin).toBe(0);
  },
);

test.each([
  [400, { type: 'line', line: { kind: 'overtime' } }],
  [440, { type: 'overtimeExtra' }],
  [360, { type: 'shift', shifts: [{ date: '2026-03-04' }] }],
])('a payslip of %d in place of 460 is explained', (gross, cause) => {
  expect(verdict(daysOf([10, 7, 5]), { gross }).causes).toMatchObject([cause]);
});

test('related lines explain a gap together', () => {
  expect(
    verdict([aShift({ tips: 12, bonus: 5 })], { gross: 160 }).causes,
  ).toMatchObject([
    { type: 'lines', lines: [{ kind: 'tips' }, { kind: 'bonus' }] },
  ]);
});

test('a shortfall that grows after it was settled is owed again', () => {
  expect(
    verdict(daysOf([8, 8]), { gross: 150, settledAmount: 10 }),
  ).toMatchObject({ status: 'short', owed: 160 });
});

test('a new schedule goes around a checked payslip', () => {
  const job = aJob({
    paySchedule: { ...WEEKLY, frequency: 'monthly', start: '2026-03-01' },
  });
  expect(
    payslipsOf('2026-03-16', sourcesOf([aShift()], { gross: 160 }, job)),
  ).toMatchObject([
    { period: { from: '2026-03-09', to: '2026-03-31' }, totals: { pay: 0 } },
    { period, verdict: { status: 'matches' } },
  ]);
});

test('a check outlives its schedule', () => {
  expect(
    payslipsOf('2026-03-16', sourcesOf([aShift()], { gross: 150 }, aJob())),
  ).toMatchObject([{ period, verdict: { owed: 10 } }]);
});
