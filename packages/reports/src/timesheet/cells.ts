import type { Cell } from './timesheet';

export const BLANK = textCell('');

export function textCell(text: string): Cell {
  return { kind: 'text', text };
}

export function hoursCell(minutes: number): Cell {
  return { kind: 'hours', hours: minutes / 60 };
}

export function rateCell(amount: number): Cell {
  return { kind: 'rate', amount };
}
