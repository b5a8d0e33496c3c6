import { useState } from 'react';
import {
  addDays,
  isWithin,
  payPeriodOf,
  periodOf,
  type PeriodUnit,
} from '@shiftworth/pay';
import type { Grouping, LocalDate, PaySchedule } from '@shiftworth/records';
import { useToday } from './useNow';
import { useSettings } from './useSettings';

export type Period = ReturnType<typeof usePeriod>;

/**
 * A calendar period, or a schedule's pay period, to step through. It follows
 * today until it is moved. While `fixedUnit` is given, it overrides the user's choice.
 */
export function usePeriod(
  firstUnit: PeriodUnit,
  schedule?: PaySchedule,
  fixedUnit?: PeriodUnit,
) {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const [pickedUnit, setUnit] = useState<Grouping>(firstUnit);
  const chosenUnit = fixedUnit ?? pickedUnit;
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  // Without a schedule, a pay period falls back to the first unit.
  const calendarUnit = chosenUnit === 'payPeriod' ? firstUnit : chosenUnit;
  const unit = schedule ? chosenUnit : calendarUnit;
  const around = (date: LocalDate) =>
    schedule && unit === 'payPeriod'
      ? payPeriodOf(schedule, date)
      : periodOf(calendarUnit, date, weekStartsOn);
  const current = around(today);
  const range = around(chosenDate ?? today);

  function goTo(date: LocalDate) {
    setChosenDate(isWithin(date, current) ? null : date);
  }

  return {
    unit,
    hasPayPeriods: schedule !== undefined,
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
