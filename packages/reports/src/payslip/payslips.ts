import {
  isWithin,
  mergeLines,
  paydayOf,
  payPeriodOf,
  sumOf,
  totalsOf,
  type PayLine,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import type {
  DateRange,
  Job,
  LocalDate,
  PayslipCheck,
} from '@shiftworth/records';
import { payslipPeriodOf } from './payslipPeriodOf';
import { verdictOf, type Verdict } from './verdictOf';

/** What a pay period should pay. */
export interface Payslip {
  period: DateRange;
  /** Null when these dates are not a whole period of the job's present schedule. */
  payday: LocalDate | null;
  lines: PayLine[];
  totals: Totals;
  /** Undefined until the real payslip has been entered. */
  verdict: Verdict | undefined;
}

interface Sources {
  job: Job;
  priced: readonly PricedShift[];
  checks: readonly PayslipCheck[];
  /** The currency's decimals. */
  digits: number;
}

export function payslipOn(
  date: LocalDate,
  sources: Sources,
): Payslip | undefined {
  const period = payslipPeriodOf(sources.job, sources.checks, date);
  return period && payslipFor(period, sources);
}

/** Today's period and each that has a shift or a check, the latest first. */
export function payslipsOf(today: LocalDate, sources: Sources): Payslip[] {
  const { job, priced, checks } = sources;
  const dates = [
    today,
    ...priced
      .filter(({ shift }) => shift.jobId === job.id)
      .map(({ date }) => date),
    ...checks
      .filter(({ jobId }) => jobId === job.id)
      .map(({ period }) => period.from),
  ].sort();
  const payslips: Payslip[] = [];
  for (const date of dates) {
    const isListed = payslips[0] && isWithin(date, payslips[0].period);
    const payslip = !isListed && payslipOn(date, sources);
    if (payslip) {
      payslips.unshift(payslip);
    }
  }
  return payslips;
}

export function totalOwed(payslips: readonly Payslip[]): number {
  return sumOf(payslips, ({ verdict }) => verdict?.owed ?? 0);
}

function payslipFor(
  period: DateRange,
  { job, priced, checks, digits }: Sources,
): Payslip {
  const shifts = priced.filter(
    ({ shift, date }) => isWithin(date, period) && shift.jobId === job.id,
  );
  const check = checks.find(
    other => other.jobId === job.id && other.period.from === period.from,
  );
  return {
    period,
    payday: paydayFor(job, period),
    lines: mergeLines(shifts),
    totals: totalsOf(shifts),
    verdict: check && verdictOf(shifts, check, digits),
  };
}

function paydayFor({ paySchedule }: Job, period: DateRange): LocalDate | null {
  if (!paySchedule) {
    return null;
  }
  const { from, to } = payPeriodOf(paySchedule, period.from);
  return from === period.from && to === period.to
    ? paydayOf(paySchedule, period)
    : null;
}
