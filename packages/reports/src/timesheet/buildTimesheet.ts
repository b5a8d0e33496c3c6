import {
  mergeLines,
  totalsOf,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import type { DateRange, Job } from '@shiftworth/records';
import { splitByJob } from '../splitByJob';
import { lineColumns } from './lineColumns';
import { payTable } from './payTable';
import { shiftColumns } from './shiftColumns';
import type { Fact, Table, Timesheet, Wording } from './timesheet';

/** Spaces, and the ASCII signs that a file system or a URL could misread. */
const UNSAFE_IN_A_NAME = /[^\w\u00a1-\uffff-]+/g;

export interface TimesheetRequest {
  range: DateRange;
  jobs: readonly Job[];
  shifts: readonly PricedShift[];
  /** Names what left shifts out, so that nobody takes a part for the whole. */
  filterNames: readonly string[];
}

export function buildTimesheet(
  { range, jobs, shifts, filterNames }: TimesheetRequest,
  wording: Wording,
): Timesheet {
  const { labels } = wording;
  const totals = totalsOf(shifts);
  const workedJobs = splitByJob(jobs, shifts).map(({ job }) => job);
  const names = workedJobs.map(({ name }) => name);
  return {
    title: labels.title,
    fileName: [
      labels.title,
      ...(names.length === 1 ? names : []),
      range.from,
      range.to,
    ]
      .join(' ')
      .replace(UNSAFE_IN_A_NAME, '_'),
    scope: [
      { label: labels.period, value: wording.range(range) },
      { label: labels.job, value: names.join(', ') },
      { label: labels.filter, value: filterNames.join(', ') },
      { label: labels.currency, value: wording.currency },
    ].filter(({ value }) => value !== ''),
    summary: summaryOf(totals, wording),
    tables: tablesOf(workedJobs, shifts, totals, wording),
  };
}

function summaryOf(
  totals: Totals,
  { labels, number, duration, money }: Wording,
): Fact[] {
  return [
    { label: labels.shifts, value: number(totals.shifts) },
    { label: labels.worked, value: duration(totals.workedMin) },
    { label: labels.overtime, value: duration(totals.otMin) },
    { label: labels.night, value: duration(totals.nightMin) },
    { label: labels.totalPay, value: money(totals.pay) },
  ];
}

function tablesOf(
  jobs: readonly Job[],
  shifts: readonly PricedShift[],
  totals: Totals,
  wording: Wording,
): Table[] {
  return [
    payTable(
      {
        title: 'shifts',
        items: shifts,
        columns: shiftColumns(jobs, totals, wording),
        payOf: ({ pay }) => pay,
        noteOf: ({ shift }) => shift.note,
        totalPay: totals.pay,
      },
      wording,
    ),
    payTable(
      {
        title: 'payLines',
        items: jobs.flatMap(job => linesOf(job, shifts)),
        columns: lineColumns(jobs, wording),
        payOf: ({ amount }) => amount,
        totalPay: totals.pay,
      },
      wording,
    ),
  ];
}

function linesOf({ id, name }: Job, shifts: readonly PricedShift[]) {
  const own = shifts.filter(({ shift }) => shift.jobId === id);
  return mergeLines(own).map(line => ({ ...line, jobName: name }));
}
