import type { PayLine } from '@shiftworth/pay';
import { BLANK, hoursCell, rateCell, textCell } from './cells';
import type { ColumnOf } from './payTable';
import type { Wording } from './timesheet';

/** Hours have no total here: a premium's hours are in another line too. */
export function lineColumns({ lineName }: Wording): ColumnOf<PayLine>[] {
  return [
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
