import { breakInMiddle } from './breakInMiddle';
import type { PayRules } from './payRules';
import type { FinishedShift } from './shift';

const MINUTE = 60_000;

/**
 * Tops a long shift's unpaid breaks up to the job's automatic break, with an
 * ordinary break that can be edited. Waiting on call needs none.
 */
export function withAutomaticBreak(
  shift: FinishedShift,
  rule: PayRules['autoBreak'],
  breakId: string,
): FinishedShift {
  if (!rule || shift.type === 'oncall') {
    return shift;
  }
  const loggedMs = shift.breaks
    .filter(({ paid }) => !paid)
    .reduce((total, { start, end }) => total + end - start, 0);
  const workedMs = shift.end - shift.start - loggedMs;
  const missingMs = Math.round(rule.lengthMin * MINUTE) - loggedMs;
  if (workedMs <= rule.afterMin * MINUTE || missingMs <= 0) {
    return shift;
  }
  const added = { id: breakId, ...breakInMiddle(shift, missingMs) };
  const breaks = [...shift.breaks, added].filter(
    ({ start, end }) => start < end,
  );
  return { ...shift, breaks: breaks.sort((a, b) => a.start - b.start) };
}
