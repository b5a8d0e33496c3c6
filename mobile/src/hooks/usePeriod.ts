import { useState } from 'react';
import { addDays, isWithin, periodOf, type PeriodUnit } from '@shiftworth/pay';
import type { LocalDate } from '@shiftworth/records';
import { useToday } from './useNow';
import { useSettings } from './useSettings';

export type Period = ReturnType<typeof usePeriod>;

/** A day, week, month or year to step through. It follows today until it is moved. */
export function usePeriod(firstUnit: PeriodUnit) {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const [unit, setUnit] = useState(firstUnit);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const around = (date: LocalDate) => periodOf(unit, date, weekStartsOn);
  const current = around(today);
  const range = around(chosenDate ?? today);

  function goTo(date: LocalDate) {
    setChosenDate(isWithin(date, current) ? null : date);
  }

  return {
    unit,
    range,
    isCurrent: isWithin(today, range),
    isLast: isWithin(addDays(current.from, -1), range),
    setUnit,
    goTo,
    goToToday: () => goTo(today),
    previous: () => goTo(addDays(range.from, -1)),
    next: () => goTo(addDays(range.to, 1)),
  };
}
