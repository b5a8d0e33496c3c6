import type { PayLine } from '@shiftworth/pay';
import type { Job } from '@shiftworth/records';
import { BLANK, hoursCell, rateCell, textCell } from './cells';
import type { ColumnOf } from './payTable';
import type { Wording } from './timesheet';

type JobLine = PayLine & { jobName: string };

const JOB: ColumnOf<JobLine> = {
  label: 'job',
  width: 40,
  cell: ({ jobName }) => textCell(jobName),
};

/** Hours have no total here: a premium's hours are in another line too. */
export function lineColumns(
  jobs: readonly Job[],
  { lineName }: Wording,
): ColumnOf<JobLine>[] {
  return [
    ...(jobs.length > 1 ? [JOB] : []),
    { label: 'item', width: 50, cell: line => textCell(lineName(line)) },
    {
      label: 'hours',
      width: 12,
      isFigure: true,
      cell: ({ minutes }) => (minutes > 0 ? hoursCell(minutes) : BLANK),
    },
    {
      label: 'rate',
      width: 12,
      isFigure: true,
      cell: ({ rate }) => (rate === null ? BLANK : rateCell(rate)),
    },
  ];
}
