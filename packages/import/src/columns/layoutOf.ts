import { breakUnitOf, type BreakUnit } from '../cells/lengths';
import { plainText } from '../cells/plainText';
import type { Row } from '../splitRows';
import type { Column, ColumnRole } from '../types';
import { namesOvertime } from './columnNames';

/** Where a row keeps each thing, and how the file writes numbers. -1 is no column. */
export interface Layout {
  date: number;
  endDate: number;
  duration: number;
  overtime: number;
  job: number;
  rate: number;
  notes: number[];
  work: Pair[];
  timedBreaks: Pair[];
  breaks: { index: number; unit: BreakUnit }[];
  decimalSeparator: string;
  /** With a `16.75` or `8.5` among the times, `8.50` may be half past. */
  hasDecimalTimes: boolean;
}

export interface Pair {
  start: number;
  end: number;
}

export function layoutOf(columns: Column[], rows: Row[]): Layout {
  const all = (wanted: ColumnRole) =>
    columns.flatMap(({ role }, index) => (role === wanted ? index : []));
  const one = (role: ColumnRole) => all(role)[0] ?? -1;
  const isWritten = (pattern: RegExp, ...roles: ColumnRole[]) =>
    roles
      .flatMap(all)
      .some(index =>
        rows.some(({ cells }) => pattern.test(cells[index] ?? '')),
      );
  return {
    date: one('date'),
    endDate: one('endDate'),
    duration: one('duration'),
    overtime: columns.findIndex(({ heading }) => namesOvertime(heading)),
    job: one('job'),
    rate: one('rate'),
    notes: all('note'),
    work: pairsOf(all('start'), all('end')),
    timedBreaks: pairsOf(all('breakStart'), all('breakEnd')),
    breaks: all('break').map(index => ({
      index,
      unit: breakUnitOf(
        plainText(columns[index]?.heading),
        rows.map(({ cells }) => cells[index] ?? ''),
      ),
    })),
    decimalSeparator: isWritten(/,\d\d?(\D|$)/, 'rate', 'duration') ? ',' : '.',
    hasDecimalTimes: isWritten(
      /^\s*\d\d?[.,](\d|[6-9]\d|\d{3,})\s*$/,
      'start',
      'end',
    ),
  };
}

function pairsOf(starts: number[], ends: number[]): Pair[] {
  const pairs = Array.from(
    { length: Math.max(starts.length, ends.length) },
    (_, index) => ({
      start: starts[index] ?? -1,
      end: ends[index] ?? -1,
    }),
  );
  const isRightToLeft = pairs.every(
    ({ start, end }) => end >= 0 && end < start,
  );
  return isRightToLeft ? pairs.reverse() : pairs;
}
