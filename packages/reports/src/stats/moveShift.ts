import type { Instant, Shift } from '@shiftworth/records';

/** A hypothetical copy of a shift, breaks and all, that starts at another time. */
export function moveShift(shift: Shift, start: Instant): Shift {
  const by = start - shift.start;
  const moved = (end: Instant | null) => (end === null ? null : end + by);
  return {
    ...shift,
    id: `${shift.id}@${start}`,
    // Tips and mileage come with the work, but a bonus is not to be counted on.
    bonus: undefined,
    start,
    end: moved(shift.end),
    breaks: shift.breaks.map(pause => ({
      ...pause,
      start: pause.start + by,
      end: moved(pause.end),
    })),
  };
}
