import { z } from 'zod';
import { roundMoney } from '@shiftworth/pay';
import { amountSchema } from '@shiftworth/records';
import type { WorkingWeek } from '@shiftworth/reports';

export const scenarioSchema = z.object({
  rate: amountSchema,
  hours: z.number().positive().max(168),
  weeks: z.int().min(1).max(520),
  overtimePercent: z.number().min(0).max(100),
});

export type Scenario = z.infer<typeof scenarioSchema>;

const FIRST_WEEKS = 4;
const FEWEST_HOURS = 0.1;

/** A week's figures, rounded to what a person would type. */
export function scenarioFrom(
  week: WorkingWeek,
  currencyDigits: number,
): Scenario {
  return {
    rate: roundMoney(week.rate, currencyDigits),
    hours: Math.max(FEWEST_HOURS, Number(week.hours.toFixed(1))),
    weeks: FIRST_WEEKS,
    overtimePercent: Number(week.overtimePercent.toFixed(1)),
  };
}
