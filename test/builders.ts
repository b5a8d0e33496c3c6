import { addDays, HOUR, instantAt } from '@shiftworth/pay';
import {
  DEFAULT_PAY_RULES,
  DEFAULT_PAYROLL,
  type ClockTime,
  type Instant,
  type Job,
  type LocalDate,
  type PayPremium,
  type PayRules,
  type Shift,
} from '@shiftworth/records';

export const MONDAY: LocalDate = '2026-03-02';
const ZONE = 'Europe/London';

/** `at('2026-03-02 09:00')`, in London unless a zone is given. */
export function at(dateAndTime: string, zone = ZONE): Instant {
  return instantAt(dateAndTime.slice(0, 10), dateAndTime.slice(11), zone);
}

interface JobOptions extends Partial<Omit<Job, 'rules'>> {
  rate?: number;
  rules?: Partial<PayRules>;
}

/** 20 an hour under the default rules. */
export function aJob({ rate = 20, rules, ...fields }: JobOptions = {}): Job {
  return {
    id: 'job',
    name: 'Warehouse',
    color: '#0F766E',
    defaultRateId: 'rate',
    rates: [{ id: 'rate', label: '', amounts: [{ from: null, amount: rate }] }],
    rules: [{ ...DEFAULT_PAY_RULES, ...rules, from: null }],
    ...DEFAULT_PAYROLL,
    archived: false,
    createdAt: 0,
    ...fields,
  };
}

/** 50% more on Saturdays and Sundays. */
export function aPremium(fields: Partial<PayPremium> = {}): PayPremium {
  return {
    name: 'Weekend',
    days: [6, 0],
    onHolidays: false,
    window: null,
    unit: 'percent',
    value: 50,
    ...fields,
  };
}

type BreakPlan = readonly [
  from: ClockTime,
  to: ClockTime | null,
  paid?: 'paid',
];

interface ShiftOptions extends Partial<Omit<Shift, 'breaks'>> {
  date?: LocalDate;
  from?: ClockTime;
  /** Null leaves the shift open. A time not after `from` is on the next day. */
  to?: ClockTime | null;
  breaks?: readonly BreakPlan[];
}

/** A shift of `aJob()`: Monday, 09:00 to 17:00 in London. */
export function aShift({
  date = MONDAY,
  from = '09:00',
  to = '17:00',
  breaks = [],
  zone = ZONE,
  jobId = 'job',
  ...fields
}: ShiftOptions = {}): Shift {
  const start = fields.start ?? instantAt(date, from, zone);
  const next = (time: ClockTime) =>
    instantAt(time > from ? date : addDays(date, 1), time, zone);
  return {
    id: `${jobId}-${start}`,
    jobId,
    rateId: 'rate',
    start,
    end: to === null ? null : next(to),
    zone,
    type: 'normal',
    note: '',
    breaks: breaks.map(([breakFrom, breakTo, paid]) => ({
      id: `break-${next(breakFrom)}`,
      start: next(breakFrom),
      end: breakTo === null ? null : next(breakTo),
      ...(paid && { paid: true }),
    })),
    updatedAt: start,
    ...fields,
  };
}

/** A shift a day from Monday at 08:00, of these lengths. 0 is a day off. */
export function daysOf(
  hoursByDay: readonly number[],
  { date = MONDAY, ...options }: ShiftOptions = {},
): Shift[] {
  return hoursByDay.flatMap((hours, day) => {
    const shift = aShift({
      from: '08:00',
      ...options,
      date: addDays(date, day),
    });
    return hours > 0 ? [{ ...shift, end: shift.start + hours * HOUR }] : [];
  });
}
