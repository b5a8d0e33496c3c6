import { z } from 'zod';
import {
  amountSchema,
  clockTimeSchema,
  localDateSchema,
  multiplierSchema,
  weekdaySchema,
} from './fields';
import { payPremiumSchema } from './payPremium';

export const RATE_TYPES = ['hourly', 'shift', 'fixed'] as const;
export type RateType = (typeof RATE_TYPES)[number];

export const FIXED_PERIODS = ['week', 'month'] as const;

function thresholdSchema(maxHours: number, error: string) {
  return z
    .number('numberNeeded')
    .min(1, error)
    .max(maxHours * 60, error);
}

export const ROUNDING_STEPS = [5, 6, 10, 15] as const;

const LONGEST_OVERTIME_PERIOD_DAYS = 28;

const overtimePeriodSchema = z.object({
  days: z
    .int('periodDaysRange')
    .min(7, 'periodDaysRange')
    .max(LONGEST_OVERTIME_PERIOD_DAYS, 'periodDaysRange'),
  /** The first day of any one period. */
  start: localDateSchema,
});

const autoBreakSchema = z
  .object({
    lengthMin: thresholdSchema(24, 'autoBreakLength'),
    afterMin: thresholdSchema(24, 'dailyThresholdRange'),
  })
  .refine(({ lengthMin, afterMin }) => lengthMin < afterMin, {
    path: ['lengthMin'],
    error: 'autoBreakLength',
  });

export const payRulesSchema = z.object({
  rateType: z.enum(RATE_TYPES),
  /** The salary of a fixed job. Other rate types are paid by the job's rates. */
  fixedAmount: amountSchema.nullable(),
  fixedPeriod: z.enum(FIXED_PERIODS),
  /** Starts the overtime week. A copy of the setting, so changing that reprices nothing. */
  weekStartsOn: weekdaySchema,
  /** A threshold of null is off. */
  dailyOtThresholdMin: thresholdSchema(24, 'dailyThresholdRange').nullable(),
  weeklyOtThresholdMin: thresholdSchema(
    24 * LONGEST_OVERTIME_PERIOD_DAYS,
    'weeklyThresholdRange',
  ).nullable(),
  otMultiplier: multiplierSchema,
  /** A second daily threshold. Double time counts within overtime. */
  doubleTimeThresholdMin: thresholdSchema(24, 'dailyThresholdRange').nullable(),
  doubleTimeMultiplier: multiplierSchema,
  /** When all seven days of a week are worked, the last is overtime for 8 h, then double time. */
  seventhDay: z.boolean(),
  /** Takes the week's place for the weekly threshold. */
  overtimePeriod: overtimePeriodSchema.nullable(),
  overtimeBase: z.enum(['own', 'average']),
  nightStart: clockTimeSchema,
  nightEnd: clockTimeSchema,
  /** At 1, night time is still reported but earns nothing extra. */
  nightMultiplier: multiplierSchema,
  onCallHourly: amountSchema.nullable(),
  shift24Amount: amountSchema.nullable(),
  premiums: z.array(payPremiumSchema),
  /** Where premiums meet, night among them. */
  premiumStacking: z.enum(['add', 'highest']),
  autoBreak: autoBreakSchema.nullable(),
  roundToMin: z.literal(ROUNDING_STEPS).nullable(),
  clockChange: z.enum(['real', 'wall']),
  /** Per mile or kilometre, whichever the worker counts in. */
  mileageRate: amountSchema.nullable(),
});

export type PayRules = z.infer<typeof payRulesSchema>;

export function paysDoubleTime(
  rules: Pick<PayRules, 'doubleTimeThresholdMin' | 'seventhDay'>,
): boolean {
  return rules.doubleTimeThresholdMin !== null || rules.seventhDay;
}

export const DEFAULT_PAY_RULES: PayRules = {
  rateType: 'hourly',
  fixedAmount: null,
  fixedPeriod: 'month',
  weekStartsOn: 1,
  dailyOtThresholdMin: 480,
  weeklyOtThresholdMin: 2400,
  otMultiplier: 1.5,
  doubleTimeThresholdMin: null,
  doubleTimeMultiplier: 2,
  seventhDay: false,
  overtimePeriod: null,
  overtimeBase: 'own',
  nightStart: '22:00',
  nightEnd: '06:00',
  nightMultiplier: 1.25,
  onCallHourly: null,
  shift24Amount: null,
  premiums: [],
  premiumStacking: 'add',
  autoBreak: null,
  roundToMin: null,
  clockChange: 'real',
  mileageRate: null,
};

/** What the job's amount is for. */
export function paidPer({
  rateType,
  fixedPeriod,
}: Pick<PayRules, 'rateType' | 'fixedPeriod'>) {
  return rateType === 'fixed' ? fixedPeriod : rateType;
}
