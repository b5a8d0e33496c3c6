import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import { DAY, instantAt } from '@shiftworth/pay';
import type { ClockTime, LocalDate } from '@shiftworth/records';
import type { Cell, Table, Timesheet, Wording } from './timesheet';

/** 1 January 1970, as Excel counts days. */
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel shows this built-in format in the reader's own date order. */
const SHORT_DATE = 'm/d/yy';
const NOTE_WIDTH = 60;
const COLUMN_PADDING = 2;

/** An .xlsx file in base64, with a sheet for each table. */
export function timesheetWorkbook(
  timesheet: Timesheet,
  wording: Wording,
): string {
  const book = utils.book_new();
  for (const table of timesheet.tables) {
    utils.book_append_sheet(
      book,
      sheetOf(table, timesheet, wording),
      table.title,
    );
  }
  // Numbers and the iOS preview read texts only from the shared string table.
  return write(book, { type: 'base64', bookSST: true, compression: true });
}

function sheetOf(
  { columns, noteLabel, rows, closingRows }: Table,
  { title, scope }: Timesheet,
  wording: Wording,
): WorkSheet {
  const sheet = utils.aoa_to_sheet([
    [text(title)],
    ...scope.map(({ label, value }) => [text(label), text(value)]),
    [],
    [...columns.map(({ label }) => text(label)), text(noteLabel)],
    ...rows
      .concat(closingRows)
      .map(({ cells, note }) => [
        ...cells.map(cell => excelCell(cell, wording)),
        text(note),
      ]),
  ]);
  sheet['!cols'] = [
    ...columns.map(({ width }) => ({ wch: width + COLUMN_PADDING })),
    { wch: NOTE_WIDTH },
  ];
  return sheet;
}

function excelCell(
  cell: Cell,
  { currencyDigits, uses24HourClock }: Wording,
): CellObject | undefined {
  switch (cell.kind) {
    case 'text':
      return text(cell.text);
    case 'date':
      return number(serialOf(cell.date, '00:00'), SHORT_DATE);
    case 'time':
      return number(
        serialOf(cell.date, cell.time),
        uses24HourClock ? 'hh:mm' : 'h:mm AM/PM',
      );
    case 'hours':
      return number(cell.hours, '0.00');
    case 'rate':
      return number(cell.amount, '#,##0.00##');
    case 'money':
      return number(cell.amount, `#,##${(0).toFixed(currencyDigits)}`);
  }
}

/** The Text format keeps "=1+1" from becoming a formula even when the cell is edited. */
function text(value: string): CellObject | undefined {
  // The file format would read "_x0041_" as the code of a letter.
  const literal = value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return value === '' ? undefined : { t: 's', v: literal, z: '@' };
}

function number(value: number, format: string): CellObject {
  return { t: 'n', v: value, z: format };
}

/** Excel knows no zones, so it is given what the clock on the wall read. */
function serialOf(date: LocalDate, time: ClockTime): number {
  return UNIX_EPOCH_SERIAL + instantAt(date, time, 'UTC') / DAY;
}
