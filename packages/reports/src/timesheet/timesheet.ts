import type { PayLine } from '@shiftworth/pay';
import type {
  ClockTime,
  DateRange,
  LocalDate,
  Shift,
} from '@shiftworth/records';

/** A value and what it is, so that each kind of file can write it in its own way. */
export type Cell =
  | { kind: 'text'; text: string }
  | { kind: 'date'; date: LocalDate }
  | { kind: 'time'; date: LocalDate; time: ClockTime; daysLater: number }
  | { kind: 'hours'; hours: number }
  | { kind: 'rate' | 'money'; amount: number };

export interface Column {
  label: string;
  /** In digits, as a spreadsheet measures it. */
  width: number;
  isFigure: boolean;
}

export interface Row {
  cells: Cell[];
  note: string;
}

export interface Table {
  title: string;
  columns: Column[];
  noteLabel: string;
  rows: Row[];
  /** The rounding difference, if there is one, and then the total. */
  closingRows: Row[];
}

export interface Fact {
  label: string;
  value: string;
}

export interface Timesheet {
  title: string;
  /** Without an extension. */
  fileName: string;
  /** What the report covers. */
  scope: Fact[];
  /** The totals, in the words History uses. */
  summary: Fact[];
  tables: Table[];
}

export type Label =
  | 'title'
  | 'period'
  | 'job'
  | 'filter'
  | 'currency'
  | 'shifts'
  | 'date'
  | 'start'
  | 'end'
  | 'type'
  | 'breaks'
  | 'hours'
  | 'worked'
  | 'overtime'
  | 'night'
  | 'leave'
  | 'sick'
  | 'rate'
  | 'pay'
  | 'note'
  | 'payLines'
  | 'item'
  | 'rounding'
  | 'total'
  | 'totalPay'
  | 'footnote';

/** The texts and formats of the reader's language and currency. */
export interface Wording {
  labels: Record<Label, string>;
  currency: string;
  currencyDigits: number;
  uses24HourClock: boolean;
  date(date: LocalDate): string;
  range(range: DateRange): string;
  time(time: ClockTime): string;
  duration(minutes: number): string;
  hours(hours: number): string;
  number(value: number): string;
  rate(amount: number): string;
  money(amount: number): string;
  lineName(line: PayLine): string;
  typeName(type: Shift['type']): string;
  page(page: number, pages: number): string;
}
