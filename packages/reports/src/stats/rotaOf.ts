import { FULL_TURN, startAngleOf } from './startAngleOf';
import { isWorked, type WorkDay } from './workPatternOf';

// A shorter rota shows as a multiple of itself: three days as nine.
const SHORTEST_CYCLE = 7;
const LONGEST_CYCLE = 28;
const LEAST_LIKENESS = 0.6;
/** A longer cycle rests on fewer repeats, so it must fit clearly better. */
const CLEAR_LEAD = 0.1;
const SIMILAR_START = (3 / 24) * FULL_TURN;
const LIKENESS_AT_OTHER_HOURS = 0.7;

/**
 * Finds the cycle in which days repeat. For each day of it, gives the past days
 * worked in that place, newest first, or none for a day off. Null if nothing repeats.
 */
export function rotaOf(days: readonly WorkDay[]): WorkDay[][] | null {
  const length = cycleLengthOf(days);
  if (length === null) {
    return null;
  }
  const places = Array.from({ length }, (_, place) => {
    const all = days.filter((_day, index) => index % length === place);
    const worked = all.filter(isWorked).reverse();
    return { worked, share: worked.length / all.length };
  });
  const usual = [...places]
    .sort((a, b) => b.share - a.share)
    .slice(0, workedDaysPerCycle(days, length));
  return places.map(place => (usual.includes(place) ? place.worked : []));
}

function cycleLengthOf(days: readonly WorkDay[]): number | null {
  let best: number | null = null;
  let toBeat = LEAST_LIKENESS;
  const longest = Math.min(LONGEST_CYCLE, days.length / 2);
  for (let length = SHORTEST_CYCLE; length <= longest; length++) {
    const likeness = likenessAfter(length, days);
    if (likeness >= toBeat) {
      best = length;
      toBeat = likeness + CLEAR_LEAD;
    }
  }
  return best;
}

/** From 0 to 1, how alike days are that lie this far apart. Two days off prove nothing. */
function likenessAfter(length: number, days: readonly WorkDay[]): number {
  let pairs = 0;
  let likeness = 0;
  days.slice(length).forEach(([later], index) => {
    const earlier = days[index]?.[0];
    if (earlier || later) {
      pairs++;
    }
    if (earlier && later) {
      const apart = startAngleOf(later) - startAngleOf(earlier);
      likeness +=
        Math.cos(apart) >= Math.cos(SIMILAR_START)
          ? 1
          : LIKENESS_AT_OTHER_HOURS;
    }
  });
  return likeness / pairs;
}

/** The median, which a holiday or an extra shift does not move. */
function workedDaysPerCycle(days: readonly WorkDay[], length: number): number {
  const counts: number[] = [];
  for (let end = days.length; end >= length; end -= length) {
    counts.push(days.slice(end - length, end).filter(isWorked).length);
  }
  return counts.sort((a, b) => a - b)[Math.floor(counts.length / 2)] ?? 0;
}
