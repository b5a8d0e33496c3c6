import {
  PAY_FREQUENCIES,
  RATE_TYPES,
  revise,
  ROUNDING_STEPS,
  SHIFT_TYPES,
  WEEKDAYS,
} from '@shiftworth/records';
import fc from 'fast-check';
import { aJob, aShift, daysOf } from '../../../test/builders';
import {
  addDays,
  HOUR,
  isWithin,
  MINUTE,
  payPeriodOf,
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

const basicRules = fc.record({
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

const premiums = fc.record({
  name: fc.constantFrom('Weekend', 'Evening'),
  days: fc.subarray(WEEKDAYS),
  onHolidays: fc.boolean(),
  window: fc.constantFrom(
    null,
    { from: '15:00', to: '23:00' },
    { from: '20:00', to: '01:30' },
  ),
  unit: fc.constantFrom('percent', 'perHour'),
  value: between(0, 100),
});

const contractRules = fc.record({
  doubleTimeThresholdMin: fc.option(between(480, 840)),
  seventhDay: fc.boolean(),
  overtimePeriod: fc.option(fc.record({ days: between(7, 28), start: dates }), {
    freq: 2,
  }),
  overtimeBase: fc.constantFrom('own', 'average'),
  premiums: fc.array(premiums, { maxLength: 3 }),
  premiumStacking: fc.constantFrom('add', 'highest'),
  roundToMin: fc.constantFrom(null, ...ROUNDING_STEPS),
  clockChange: fc.constantFrom('real', 'wall'),
  mileageRate: fc.constantFrom(null, 0.45),
});

const rules = fc
  .tuple(basicRules, contractRules)
  .map(([basic, contract]) => ({ ...basic, ...contract }));

const jobs = fc
  .tuple(rules, rules, dates)
  .map(([first, second, changeDate]) => {
    const job = aJob({ rate: 17.35, rules: first, holidays: ['2026-04-03'] });
    return { ...job, rules: revise(job.rules, second, changeDate) };
  });

const shiftPlans = fc.record({
  date: dates,
  from: fc.constantFrom('00:00', '06:00', '14:30', '22:00'),
  zone: fc.constantFrom('Europe/London', 'Pacific/Auckland'),
  type: fc.constantFrom(...SHIFT_TYPES),
  lengthMin: between(120, 900),
  breakMin: between(0, 60),
  paid: fc.boolean(),
  tips: between(0, 20),
  mileage: between(0, 20),
});

const histories = fc
  .array(shiftPlans, { maxLength: 30, size: 'max' })
  .map(plans =>
    plans.map(({ lengthMin, breakMin, paid, ...options }, index) => {
      const shift = aShift({ ...options, id: `shift-${index}` });
      const start = shift.start + HOUR;
      const breaks = [
        { id: 'break', start, end: start + breakMin * MINUTE, paid },
      ];
      return { ...shift, end: shift.start + lengthMin * MINUTE, breaks };
    }),
  );

const pricedHistories = fc
  .tuple(fc.constantFrom(priceShifts, priceAsEarned), jobs, histories)
  .map(([price, job, shifts]) => price([job], shifts, 0));

function payUnder(terms, shifts) {
  return totalsOf(priceShifts([aJob({ rules: terms })], shifts, 0)).pay;
}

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
    fc.property(basicRules, weeks, (terms, week) => {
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

test('every paid minute is on exactly one main line', () => {
  const onTop = ['overtimePremium', 'doubleTimePremium', 'night', 'premium'];
  fc.assert(
    fc.property(jobs, histories, (job, shifts) => {
      for (const { lines, workedMin, leaveMin, sickMin } of priceAsEarned(
        [job],
        shifts,
        0,
      )) {
        const main = lines.filter(({ kind }) => !onTop.includes(kind));
        expect(sum(main.map(({ minutes }) => minutes))).toBeCloseTo(
          workedMin + leaveMin + sickMin,
          8,
        );
      }
    }),
  );
});

test('no figure is negative', () => {
  fc.assert(
    fc.property(pricedHistories, priced => {
      const figures = priced.flatMap(shift => [
        ...Object.values(totalsOf([shift])),
        ...shift.lines.map(({ amount }) => amount),
      ]);
      expect(Math.min(...figures)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('only the highest premium never pays more than all of them', () => {
  fc.assert(
    fc.property(rules, histories, (terms, shifts) => {
      expect(
        payUnder({ ...terms, premiumStacking: 'highest' }, shifts),
      ).toBeLessThan(
        payUnder({ ...terms, premiumStacking: 'add' }, shifts) + 1e-6,
      );
    }),
  );
});

test('at one hourly rate with no premium, the average base changes nothing', () => {
  fc.assert(
    fc.property(rules, histories, (terms, shifts) => {
      const flat = {
        ...terms,
        rateType: 'hourly',
        premiums: [],
        nightMultiplier: 1,
      };
      expect(
        payUnder({ ...flat, overtimeBase: 'average' }, shifts),
      ).toBeCloseTo(payUnder({ ...flat, overtimeBase: 'own' }, shifts), 6);
    }),
  );
});

test('pay periods hold their date and run end to end', () => {
  const days = between(0, 1500).map(count => addDays('2025-01-01', count));
  const schedules = fc.record({
    frequency: fc.constantFrom(...PAY_FREQUENCIES),
    start: days,
  });
  fc.assert(
    fc.property(schedules, days, (schedule, date) => {
      const period = payPeriodOf(schedule, date);
      const dayAfter = addDays(period.to, 1);
      expect(isWithin(date, period)).toBe(true);
      expect(payPeriodOf(schedule, dayAfter).from).toBe(dayAfter);
    }),
  );
});
