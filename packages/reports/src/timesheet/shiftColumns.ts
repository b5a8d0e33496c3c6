import {
  clockTimeOf,
  daysBetween,
  localDateOf,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import { jobOf, type Instant, type Job } from '@shiftworth/records';
import { baseRateCell } from './baseRateCell';
import { BLANK, hoursCell, textCell } from './cells';
import type { ColumnOf } from './payTable';
import type { Cell, Label, Wording } from './timesheet';

type ShiftColumn = ColumnOf<PricedShift>;

export function shiftColumns(
  jobs: readonly Job[],
  totals: Totals,
  wording: Wording,
): ShiftColumn[] {
  const job: ShiftColumn = {
    label: 'job',
    width: 20,
    cell: ({ shift }) => textCell(jobOf(jobs, shift.jobId)?.name ?? ''),
  };
  const hours = (
    label: Label,
    field: keyof Totals & `${string}Min`,
  ): ShiftColumn => ({
    label,
    width: 8,
    isFigure: true,
    cell: priced => hoursCell(priced[field]),
    total: hoursCell(totals[field]),
  });
  return [
    { label: 'date', width: 18, cell: ({ date }) => ({ kind: 'date', date }) },
    ...(jobs.length > 1 ? [job] : []),
    {
      label: 'start',
      width: 8,
      cell: priced => timeCell(priced.shift.start, priced),
    },
    {
      label: 'end',
      width: 9,
      cell: priced => timeCell(priced.shift.end, priced),
    },
    {
      label: 'type',
      width: 9,
      cell: ({ shift }) => textCell(wording.typeName(shift.type)),
    },
    hours('breaks', 'breakMin'),
    hours('hours', 'workedMin'),
    hours('overtime', 'otMin'),
    hours('night', 'nightMin'),
    ...(totals.leaveMin > 0 ? [hours('leave', 'leaveMin')] : []),
    ...(totals.sickMin > 0 ? [hours('sick', 'sickMin')] : []),
    {
      label: 'rate',
      width: 10,
      isFigure: true,
      cell: priced =>
        baseRateCell(priced, jobOf(jobs, priced.shift.jobId), wording),
    },
  ];
}

function timeCell(instant: Instant | null, priced: PricedShift): Cell {
  if (instant === null) {
    return BLANK;
  }
  const date = localDateOf(instant, priced.shift.zone);
  const time = clockTimeOf(instant, priced.shift.zone);
  return {
    kind: 'time',
    date,
    time,
    daysLater: daysBetween(priced.date, date),
  };
}
