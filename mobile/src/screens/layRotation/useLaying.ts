import { useDeferredValue, useMemo, useState } from 'react';
import { addDays, isWithin } from '@shiftworth/pay';
import type { DateRange, Rotation, Template } from '@shiftworth/records';
import {
  cycleDayOn,
  layRotation,
  plannableRange,
  separateClashes,
} from '@shiftworth/reports';
import { useToday } from '../../hooks/useNow';
import { usePlannedShifts } from '../../hooks/usePlannedShifts';
import { usePlanner } from '../../hooks/usePlanner';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { openShiftSlot } from '../../store/slots';

/** The dates and the starting day that are chosen, and the shifts that they would plan. */
export function useLaying(
  rotation: Rotation,
  templates: Template[],
  firstRange: DateRange,
) {
  const { clock } = useServices();
  const today = useToday();
  const planner = usePlanner();
  const [range, setRange] = useState(firstRange);
  const [chosenDay, setStartDay] = useState<number>();
  const startDay = chosenDay ?? cycleDayOn(rotation, range.from);
  const isInReach = [range.from, range.to].every(date =>
    isWithin(date, plannableRange(today)),
  );
  const { data: existing, error } = useShiftsAround(
    isInReach ? range : { from: today, to: today },
  );
  const latest = useMemo(() => {
    if (!isInReach || !existing) {
      return undefined;
    }
    const laid = { ...rotation, firstDay: addDays(range.from, -startDay) };
    const shifts = layRotation(laid, templates, range, planner);
    return { laid, ...separateClashes(shifts, existing, clock.now()) };
  }, [
    isInReach,
    existing,
    rotation,
    templates,
    range,
    startDay,
    planner,
    clock,
  ]);
  // Once saved, every shift clashes with itself. Deferred, that is not drawn as the screen leaves.
  const plan = useDeferredValue(latest);
  return { range, setRange, startDay, setStartDay, isInReach, plan, error };
}

function useShiftsAround({ from, to }: DateRange) {
  // The longest shift ends two days after the one that it starts on.
  const reach = { from: addDays(from, -2), to: addDays(to, 2) };
  const open = useSlot(openShiftSlot);
  const { data: worked, error: workedError } = useShiftsToPrice(reach);
  const { data: planned, error: plannedError } = usePlannedShifts(reach);
  const data = useMemo(
    () => worked && planned && [...worked, ...planned, ...(open ? [open] : [])],
    [worked, planned, open],
  );
  return { data, error: workedError ?? plannedError };
}
