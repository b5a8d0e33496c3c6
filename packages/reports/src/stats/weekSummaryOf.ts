import {
  addDays,
  isWithin,
  periodOf,
  priceAsEarned,
  roundMoney,
  totalsOf,
  type PricedShift,
} from '@shiftworth/pay';
import {
  inForce,
  isAbsence,
  LIMITS,
  RATE_TYPES,
  type DateRange,
  type Job,
  type LocalDate,
  type RateType,
  type Shift,
} from '@shiftworth/records';

interface WeekSummary {
  hours: number;
  hourlyPay: number;
  /** The one under which the most time was worked. */
  rateType: RateType;
}

const MONDAY = 1;
const HOURS_A_WEEK = 168;
const DECIMALS = 2;

/** Monday to Sunday whatever the user's own week is, so that everyone compares the same days. */
export function lastFinishedWeek(today: LocalDate): DateRange {
  return periodOf('week', addDays(today, -7), MONDAY);
}

/** All jobs together. Null if no time was worked in the week. */
export function weekSummaryOf(
  jobs: readonly Job[],
  finished: readonly Shift[],
  week: DateRange,
): WeekSummary | null {
  // As earned, or a month's whole salary would fall on its first logged week.
  const priced = priceAsEarned(jobs, finished, 0).filter(
    ({ date, shift }) => isWithin(date, week) && !isAbsence(shift.type),
  );
  const { workedMin, pay, extrasPay } = totalsOf(priced);
  const hours = Number((workedMin / 60).toFixed(DECIMALS));
  if (hours === 0) {
    return null;
  }
  const hourlyPay = roundMoney(((pay - extrasPay) * 60) / workedMin, DECIMALS);
  return {
    // Shifts of different jobs may overlap.
    hours: Math.min(hours, HOURS_A_WEEK),
    hourlyPay: Math.min(hourlyPay, LIMITS.amount),
    rateType: mainRateTypeOf(jobs, priced),
  };
}

function mainRateTypeOf(jobs: readonly Job[], priced: PricedShift[]): RateType {
  const minutes = { hourly: 0, shift: 0, fixed: 0 };
  for (const job of jobs) {
    const own = priced.filter(({ shift }) => shift.jobId === job.id);
    for (const { date, workedMin } of own) {
      minutes[inForce(job.rules, date).rateType] += workedMin;
    }
  }
  return RATE_TYPES.reduce((main, type) =>
    minutes[type] > minutes[main] ? type : main,
  );
}
