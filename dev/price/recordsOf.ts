import {
  DEFAULT_PAY_RULES,
  type Job,
  type Rate,
  type Shift,
} from '@shiftworth/records';
import type { Scenario } from './scenario';

/** The job and shifts that the app would have stored for a scenario. */
export function recordsOf(scenario: Scenario): { job: Job; shifts: Shift[] } {
  const { zone, weekStartsOn } = scenario;
  const { name = 'Job', color = '#000000', rate = 0, ...rules } = scenario.job;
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
    rules: [{ ...DEFAULT_PAY_RULES, ...rules, weekStartsOn, from: null }],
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

function rateOf(amount: number): Rate {
  return { id: `rate-${amount}`, label: '', amounts: [{ from: null, amount }] };
}
