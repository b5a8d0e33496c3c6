import { z } from 'zod';
import {
  amountSchema,
  clockTimeSchema,
  multiplierSchema,
  weekdaySchema,
} from './fields';

export const RATE_TYPES = ['hourly', 'shift', 'fixed'] as const;
export type RateType = (typeof RATE_TYPES)[number];

export const FIXED_PERIODS = ['week', 'month'] as const;

function thresholdSchema(maxHours: number, error: string) {
  return z
    .number('numberNeeded')
    .min(1, error)
    .max(maxHours * 60, error);
}

export const payRulesSchema = z.object({
  rateType: z.enum(RATE_TYPES),
  /** The salary of a fixed job. Other rate types are paid by the job's rates. */
  fixedAmount: amountSchema.nullable(),
  fixedPeriod: z.enum(FIXED_PERIODS),
  /** Starts the overtime week. A copy of the setting, so changing that reprices nothing. */
  weekStartsOn: weekdaySchema,
  /** A threshold of null is off. */
  dailyOtThresholdMin: thresholdSchema(24, 'dailyThresholdRange').nullable(),
  weeklyOtThresholdMin: thresholdSchema(168, 'weeklyThresholdRange').nullable(),
  otMultiplier: multiplierSchema,
  nightStart: clockTimeSchema,
  nightEnd: clockTimeSchema,
  /** At 1, night time is still reported but earns nothing extra. */
  nightMultiplier: multiplierSchema,
  onCallHourly: amountSchema.nullable(),
  shift24Amount: amountSchema.nullable(),
});

export type PayRules = z.infer<typeof payRulesSchema>;

export const DEFAULT_PAY_RULES: PayRules = {
  rateType: 'hourly',
  fixedAmount: null,
  fixedPeriod: 'month',
  weekStartsOn: 1,
  dailyOtThresholdMin: 480,
  weeklyOtThresholdMin: 2400,
  otMultiplier: 1.5,
  nightStart: '22:00',
  nightEnd: '06:00',
  nightMultiplier: 1.25,
  onCallHourly: null,
  shift24Amount: null,
};
