import { localDateOf, periodOf } from '@shiftworth/pay';
import {
  DEFAULT_PAY_RULES,
  DEFAULT_PAYROLL,
  presetRules,
  type Job,
  type LocalDate,
  type OvertimePreset,
  type Rate,
  type Shift,
} from '@shiftworth/records';
import type { Scenario } from './scenario';

/** The job and shifts that the app would have stored for a scenario. */
export function recordsOf(scenario: Scenario): { job: Job; shifts: Shift[] } {
  const { zone, weekStartsOn } = scenario;
  const {
    name = 'Job',
    color = '#000000',
    rate = 0,
    holidays = [],
    preset = 'standard',
    overtimePeriodStart,
    ...rules
  } = scenario.job;
  const overtime = overtimeRulesOf(scenario, preset, overtimePeriodStart);
  const amounts = new Set([
    rate,
    ...scenario.shifts.map(shift => shift.rate ?? rate),
  ]);

  const job: Job = {
    id: 'job',
    name,
    color,
    defaultRateId: rateOf(rate).id,
    rates: [...amounts].map(rateOf),
    rules: [
      { ...DEFAULT_PAY_RULES, ...overtime, ...rules, weekStartsOn, from: null },
    ],
    ...DEFAULT_PAYROLL,
    holidays,
    archived: false,
    createdAt: 0,
  };
  const shifts = scenario.shifts.map((shift, index) => ({
    id: `shift-${index}`,
    jobId: job.id,
    rateId: rateOf(shift.rate ?? rate).id,
    start: shift.start,
    end: shift.end,
    zone,
    type: shift.type,
    note: '',
    breaks: shift.breaks.map(each => ({ id: `break-${each.start}`, ...each })),
    updatedAt: shift.end,
  }));
  return { job, shifts };
}

/** A start date also moves the week of a preset that has no longer period. */
function overtimeRulesOf(
  scenario: Scenario,
  preset: OvertimePreset,
  start: LocalDate | undefined,
) {
  const rules = presetRules(preset, start ?? firstWeekStartOf(scenario));
  return start && !rules.overtimePeriod
    ? { ...rules, overtimePeriod: { days: 7, start } }
    : rules;
}

function firstWeekStartOf({ shifts, zone, weekStartsOn }: Scenario): LocalDate {
  const [earliest = 0] = shifts.map(({ start }) => start).sort((a, b) => a - b);
  return periodOf('week', localDateOf(earliest, zone), weekStartsOn).from;
}

function rateOf(amount: number): Rate {
  return { id: `rate-${amount}`, label: '', amounts: [{ from: null, amount }] };
}
