import { isDateOrTime } from '../cells/kindOf';
import type { Row } from '../splitRows';
import { TimesheetError } from '../TimesheetError';
import { meaningOf } from './columnNames';

export interface Table {
  /** Empty when the file has no header. */
  headings: string[];
  rows: Row[];
  /** The first rows that look like shifts. */
  samples: Row[];
}

const OPENING_ROWS = 60;

/** Finds the table under any titles. */
export function findTable(allRows: Row[]): Table {
  const filled = allRows.filter(({ cells }) => cells.some(isFilled));
  const opening = filled.slice(0, OPENING_ROWS);
  const known = knownHeader(opening);
  const header = known ?? unknownHeader(opening);
  const rows = header ? filled.slice(filled.indexOf(header) + 1) : filled;
  if (rows.length === 0) {
    throw new TimesheetError('empty');
  }
  if (!known && opening.every(row => timeCountOf(row) === 0)) {
    throw new TimesheetError('notCsv');
  }
  const first = rows.slice(0, OPENING_ROWS);
  const shifts = first.filter(looksLikeShift);
  return {
    headings: header?.cells ?? [],
    rows,
    samples: shifts.length > 0 ? shifts : first,
  };
}

function knownHeader(rows: Row[]): Row | undefined {
  return rows
    .filter(row => timeCountOf(row) === 0)
    .map(row => ({
      row,
      roles: new Set(row.cells.flatMap(cell => meaningOf(cell)?.role ?? []))
        .size,
    }))
    .filter(({ roles }) => roles >= 2)
    .sort((a, b) => b.roles - a.roles)[0]?.row;
}

/** The widest row of words above the first shift, unless it is too narrow to head it. */
function unknownHeader(rows: Row[]): Row | undefined {
  const shift = rows.find(looksLikeShift);
  const needed = shift ? Math.min(widthOf(shift), 3) : 2;
  return rows
    .filter(row => row.line < (shift?.line ?? Infinity))
    .filter(row => timeCountOf(row) === 0 && widthOf(row) >= needed)
    .sort((a, b) => widthOf(b) - widthOf(a))[0];
}

function looksLikeShift(row: Row): boolean {
  return timeCountOf(row) >= 2;
}

function timeCountOf({ cells }: Row): number {
  return cells.filter(isDateOrTime).length;
}

function widthOf({ cells }: Row): number {
  return cells.filter(isFilled).length;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}
