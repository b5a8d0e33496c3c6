import { lengthOf, localDateOf, MINUTE } from '@shiftworth/pay';
import { buildShifts } from './buildShifts';
import { plainText } from './cells/plainText';
import { findTable } from './columns/findTable';
import { guessColumns } from './columns/guessColumns';
import { layoutOf } from './columns/layoutOf';
import { mapInTurns } from './mapInTurns';
import { readRow } from './rows/readRow';
import { rowTimer } from './rows/rowTimer';
import { settleDates } from './rows/settleDates';
import { withoutLoneSlip } from './rows/withoutLoneSlip';
import { splitRows, type Row } from './splitRows';
import { TimesheetError } from './TimesheetError';
import type {
  Answers,
  ImportContext,
  Preview,
  Question,
  SkippedRow,
} from './types';

const PASSES = 3;

/**
 * Reads a CSV into shifts, and stores nothing. After a question, call it again
 * with the answer added. Throws a `TimesheetError` for a file that it refuses.
 */
export async function readTimesheet(
  text: string,
  answers: Answers,
  context: ImportContext,
  onProgress?: (share: number) => void,
): Promise<Question | Preview> {
  const table = findTable(splitRows(text));
  const { columns, isSure } = guessColumns(table, answers.columns);
  if (!isSure) {
    return { ask: 'columns', columns };
  }

  const afterPasses = (done: number) => (share: number) =>
    onProgress?.((done + share) / PASSES);
  const layout = layoutOf(columns, table.rows);
  const written = sift(
    await mapInTurns(table.rows, row => readRow(row, layout), afterPasses(0)),
  );
  if (written.kept.length + written.skipped.length === 0) {
    if (answers.columns) {
      return { ask: 'columns', columns };
    }
    throw new TimesheetError('empty');
  }

  const dates = written.kept.flatMap(({ date, endDate }) =>
    endDate ? [date, endDate] : date,
  );
  const dateOf = settleDates(
    dates,
    answers,
    localDateOf(context.now, context.zone),
  );
  if ('ask' in dateOf) {
    return { ...dateOf, example: asWritten(dateOf.example, table.rows) };
  }

  const timeRow = rowTimer(written.kept, dateOf, context.zone);
  const timed = sift(
    withoutLoneSlip(await mapInTurns(written.kept, timeRow, afterPasses(1))),
  );
  const { results, jobs } = await buildShifts(
    timed.kept,
    answers,
    context,
    afterPasses(2),
  );
  const { kept: shifts, skipped } = sift(results);
  const workedMs =
    lengthOf(shifts) - lengthOf(shifts.flatMap(({ breaks }) => breaks));
  return {
    shifts,
    jobs,
    workedMin: Math.round(workedMs / MINUTE),
    skipped: [...written.skipped, ...timed.skipped, ...skipped].sort(
      (a, b) => a.line - b.line,
    ),
    columns,
  };
}

/** The cell that a date was read from, with its capitals and accents. */
function asWritten(plainDate: string, rows: Row[]): string {
  const cells = rows.flatMap(row => row.cells);
  return (
    cells.find(cell => plainText(cell).startsWith(plainDate))?.trim() ??
    plainDate
  );
}

function sift<Kept extends object>(results: (Kept | SkippedRow | undefined)[]) {
  const kept: Kept[] = [];
  const skipped: SkippedRow[] = [];
  for (const result of results) {
    if (result && 'reason' in result) {
      skipped.push(result);
    } else if (result) {
      kept.push(result);
    }
  }
  return { kept, skipped };
}
