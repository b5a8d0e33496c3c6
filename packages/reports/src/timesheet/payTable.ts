import { roundMoney } from '@shiftworth/pay';
import { roundingDifference } from '../roundingDifference';
import { BLANK, textCell } from './cells';
import type { Cell, Label, Table, Wording } from './timesheet';

export interface ColumnOf<Item> {
  label: Label;
  width: number;
  isFigure?: boolean;
  cell(item: Item): Cell;
  total?: Cell;
}

interface Contents<Item> {
  title: Label;
  items: readonly Item[];
  columns: ColumnOf<Item>[];
  payOf(item: Item): number;
  noteOf?(item: Item): string;
  totalPay: number;
}

/** A table that ends in a Pay column, which adds up to its total as printed. */
export function payTable<Item>(
  { title, items, columns, payOf, noteOf, totalPay }: Contents<Item>,
  { labels, currencyDigits }: Wording,
): Table {
  const round = (amount: number) => roundMoney(amount, currencyDigits);
  const row = (cells: Cell[], pay: number, note = '') => ({
    cells: cells.concat({ kind: 'money', amount: round(pay) }),
    note,
  });
  const difference = roundingDifference(
    totalPay,
    items.map(payOf),
    currencyDigits,
  );
  const totals = columns.slice(1).map(column => column.total ?? BLANK);
  const total = row([textCell(labels.total), ...totals], totalPay);
  const rounding = row(
    [textCell(labels.rounding), ...totals.map(() => BLANK)],
    difference,
  );
  return {
    title: labels[title],
    columns: [
      ...columns.map(({ label, width, isFigure = false }) => ({
        label: labels[label],
        width,
        isFigure,
      })),
      { label: labels.pay, width: 12, isFigure: true },
    ],
    noteLabel: noteOf ? labels.note : '',
    rows: items.map(item =>
      row(
        columns.map(({ cell }) => cell(item)),
        payOf(item),
        noteOf?.(item),
      ),
    ),
    closingRows: difference === 0 ? [total] : [rounding, total],
  };
}
