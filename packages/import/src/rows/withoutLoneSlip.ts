import type { SkippedRow } from '../types';
import type { TimedRow } from './rowTimer';

type Result = TimedRow | SkippedRow;

const FEWEST_ROWS_TO_TELL = 3;

/** Taking off a lunch without showing it is a habit. In one row alone, short hours may be a slip. */
export function withoutLoneSlip(results: Result[]): Result[] {
  const [first, second] = results.filter(
    (result): result is TimedRow => 'row' in result && result.hasUnshownBreak,
  );
  if (!first || second || results.length < FEWEST_ROWS_TO_TELL) {
    return results;
  }
  return results.map(result =>
    result === first
      ? { line: first.row.line, reason: 'durationMismatch' }
      : result,
  );
}
