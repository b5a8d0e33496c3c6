import { clockTimeOf, daysBetween, instantAt } from '@shiftworth/pay';
import type { LocalDate, Shift } from '@shiftworth/records';
import { moveShift } from './moveShift';
import { rotaOf } from './rotaOf';
import { isWorked, type WorkDay, type WorkPattern } from './workPatternOf';

/**
 * The hypothetical shifts that a pattern puts on days after it. Each copies a real
 * day, so nights, breaks and long days come as often as they did. Leaving a date
 * out changes no other date's shifts.
 */
export function expectedShifts(
  { from, days }: WorkPattern,
  dates: readonly LocalDate[],
): Shift[] {
  const rota = rotaOf(days);
  return dates.flatMap(date => {
    const daysAhead = daysBetween(from, date) - days.length;
    const model = rota
      ? followRota(rota, days.length, daysAhead)
      : spreadEvenly(days, daysAhead);
    return model.map(shift => {
      const time = clockTimeOf(shift.start, shift.zone);
      return moveShift(shift, instantAt(date, time, shift.zone));
    });
  });
}

function followRota(
  rota: WorkDay[][],
  daysPast: number,
  daysAhead: number,
): WorkDay {
  const models = rota[(daysPast + daysAhead) % rota.length] ?? [];
  return inTurn(models, Math.floor(daysAhead / rota.length));
}

/** Without a rota, work comes as often as it did. */
function spreadEvenly(days: WorkDay[], daysAhead: number): WorkDay {
  const models = days.filter(isWorked).reverse();
  const dueIn = (count: number) =>
    Math.round((count * models.length) / days.length);
  const turn = dueIn(daysAhead);
  return dueIn(daysAhead + 1) > turn ? inTurn(models, turn) : [];
}

function inTurn(models: WorkDay[], turn: number): WorkDay {
  return models[turn % models.length] ?? [];
}
