import { HOUR } from '../calendar/units';
import { sumOf } from '../sumOf';
import type { Work } from '../time/work';
import { createDayTotals } from './dayTotals';
import { isOrdinary } from './isOrdinary';
import { overtimePeriodOf } from './overtimePeriod';
import type { StraightPay } from './straightPay';

/** Null where overtime is based on the shift's own rate. */
export type AverageOf = (work: Work) => number | null;

/** An overtime period's average is its straight pay plus premiums ÷ its hours. */
export function averageBase(all: readonly StraightPay[]): AverageOf {
  if (!all.some(({ work }) => usesAverage(work))) {
    return () => null;
  }
  const pay = createDayTotals();
  const workedMs = createDayTotals();
  for (const { work, amount, premiums } of all) {
    if (isOrdinary(work)) {
      pay.add(work.day, amount + sumOf(premiums, line => line.amount));
      workedMs.add(work.day, work.paidMs);
    }
  }
  return work => {
    const period = overtimePeriodOf(work.rules.overtimeCycle, work.day);
    return usesAverage(work)
      ? (pay.over(period) * HOUR) / workedMs.over(period)
      : null;
  };
}

function usesAverage({ rules }: Work): boolean {
  return rules.overtimeBase === 'average';
}
