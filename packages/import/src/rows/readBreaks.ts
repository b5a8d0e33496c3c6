import { breakLengthsIn } from '../cells/lengths';
import { parseClockRange, type ClockRange } from '../cells/parseClock';
import { parseStamp } from '../cells/parseStamp';
import { plainText } from '../cells/plainText';
import type { Layout } from '../columns/layoutOf';

export interface WrittenBreaks {
  timed: ClockRange[];
  /** Each thing that the breaks given only by length may add up to. */
  lengths: number[];
}

const NO_BREAK = /^(-*|0|n\/?a|no|none|nil|nein|keine|non|nao|nee|geen)$/;
const MOST_BREAKS = 20;

/** Undefined when a break cannot be read. */
export function readBreaks(
  cells: string[],
  layout: Layout,
): WrittenBreaks | undefined {
  const timed: ClockRange[] = [];
  for (const { start, end } of layout.timedBreaks) {
    const texts = [plainText(cells[start]), plainText(cells[end])];
    const [from, to] = texts.map(parseStamp);
    if (from && to) {
      timed.push([from.clock, to.clock]);
    } else if (!texts.every(text => NO_BREAK.test(text))) {
      return undefined;
    }
  }
  let lengths = [0];
  for (const { index, unit } of layout.breaks) {
    const parts = partsOf(cells[index]);
    if (parts.length > MOST_BREAKS) {
      return undefined;
    }
    for (const part of parts) {
      // HoursTracker writes `0:30 (12:00 to 12:30)`.
      const [outside = '', inside] = part.split(/ ?[()]/);
      const range = parseClockRange(inside ?? outside);
      if (range) {
        timed.push(range);
      } else {
        lengths = sumsOf(
          lengths,
          breakLengthsIn(outside.replace(/^-/, ''), unit),
        );
      }
    }
  }
  return lengths.length > 0
    ? { timed: timed.filter(([from, to]) => from.ms !== to.ms), lengths }
    : undefined;
}

function partsOf(cell = ''): string[] {
  return cell
    .replace(/\),?/g, ');')
    .split(/[;\n+]|, /)
    .map(plainText)
    .filter(part => !NO_BREAK.test(part));
}

function sumsOf(totals: number[], lengths: number[]): number[] {
  return [
    ...new Set(totals.flatMap(total => lengths.map(length => total + length))),
  ];
}
