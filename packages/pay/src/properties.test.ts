import { RATE_TYPES, revise, SHIFT_TYPES } from '@shiftworth/records';
import fc from 'fast-check';
import { aJob, aShift, daysOf } from '../../../test/builders';
import {
  addDays,
  HOUR,
  isWithin,
  MINUTE,
  priceAsEarned,
  priceShifts,
  pricingRange,
  totalsOf,
} from './index';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

const between = (min, max) => fc.integer({ min, max });
const sum = values => values.reduce((total, value) => total + value, 0);

/** Three weeks that hold a month's end and London's spring clock change. */
const dates = between(0, 20).map(days => addDays('2026-03-20', days));

const rules = fc.record({
  rateType: fc.constantFrom(...RATE_TYPES),
  fixedAmount: between(0, 5000),
  fixedPeriod: fc.constantFrom('week', 'month'),
  weekStartsOn: between(0, 6),
  dailyOtThresholdMin: fc.option(between(60, 720)),
  weeklyOtThresholdMin: fc.option(between(600, 3000)),
  otMultiplier: fc.constantFrom(1, 1.5, 2),
  nightMultiplier: fc.constantFrom(1, 1.25),
  onCallHourly: fc.option(between(0, 10)),
  shift24Amount: fc.option(between(0, 500)),
});

const jobs = fc
  .tuple(rules, rules, dates)
  .map(([first, second, changeDate]) => {
    const job = aJob({ rate: 17.35, rules: first });
    return { ...job, rules: revise(job.rules, second, changeDate) };
  });

const shiftPlans = fc.record({
  date: dates,
  from: fc.constantFrom('00:00', '06:00', '14:30', '22:00'),
  zone: fc.constantFrom('Europe/London', 'Pacific/Auckland'),
  type: fc.constantFrom(...SHIFT_TYPES),
  lengthMin: between(120, 900),
  breakMin: between(0, 60),
});

const histories = fc
  .array(shiftPlans, { maxLength: 30, size: 'max' })
  .map(plans =>
    plans.map(({ lengthMin, breakMin, ...options }, index) => {
      const shift = aShift({ ...options, id: `shift-${index}` });
      const start = shift.start + HOUR;
      const breaks = [{ id: 'break', start, end: start + breakMin * MINUTE }];
      return { ...shift, end: shift.start + lengthMin * MINUTE, breaks };
    }),
  );

const pricedHistories = fc
  .tuple(fc.constantFrom(priceShifts, priceAsEarned), jobs, histories)
  .map(([price, job, shifts]) => price([job], shifts, 0));

test('lines add up to the pay', () => {
  fc.assert(
    fc.property(pricedHistories, priced => {
      for (const { lines, pay } of priced) {
        expect(sum(lines.map(({ amount }) => amount))).toBeCloseTo(pay, 8);
      }
    }),
  );
});

test('a line with a rate is its hours × that rate', () => {
  fc.assert(
    fc.property(pricedHistories, priced => {
      const rated = priced
        .flatMap(({ lines }) => lines)
        .filter(({ rate }) => rate !== null);
      for (const { minutes, rate, amount } of rated) {
        expect(amount).toBeCloseTo((minutes / 60) * rate, 8);
      }
    }),
  );
});

test('overtime is the larger of the daily and the weekly excess', () => {
  const weeks = fc.array(
    between(0, 64).map(quarters => quarters / 4),
    { minLength: 7, maxLength: 7 },
  );
  const excess = (hours, thresholdMin) =>
    Math.max(0, hours * 60 - (thresholdMin ?? Infinity));
  fc.assert(
    fc.property(rules, weeks, (terms, week) => {
      const job = aJob({ rules: { ...terms, weekStartsOn: 1 } });
      const daily = sum(
        week.map(day => excess(day, terms.dailyOtThresholdMin)),
      );
      const weekly = excess(sum(week), terms.weeklyOtThresholdMin);
      const { otMin } = totalsOf(priceShifts([job], daysOf(week), 0));
      expect(otMin).toBe(Math.max(daily, weekly));
    }),
  );
});

test('input order changes nothing', () => {
  const reordered = histories.chain(shifts =>
    fc.tuple(
      fc.constant(shifts),
      fc.shuffledSubarray(shifts, { minLength: shifts.length }),
    ),
  );
  fc.assert(
    fc.property(jobs, reordered, (job, [shifts, shuffled]) => {
      expect(priceShifts([job], shuffled, 0)).toEqual(
        priceShifts([job], shifts, 0),
      );
    }),
  );
});

test('the pricing range prices a day as the whole history does', () => {
  fc.assert(
    fc.property(jobs, histories, dates, (job, shifts, day) => {
      const range = pricingRange([job], { from: day, to: day });
      const all = priceShifts([job], shifts, 0);
      const needed = all
        .filter(({ date }) => isWithin(date, range))
        .map(({ shift }) => shift);
      const onDay = priced => priced.filter(({ date }) => date === day);
      expect(onDay(priceShifts([job], needed, 0))).toEqual(onDay(all));
    }),
  );
});
