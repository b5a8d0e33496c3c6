import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@shiftworth/pay';
import {
  NO_FILTER,
  type DateRange,
  type SavedView,
  type ShiftFilter,
} from '@shiftworth/records';
import { isSameFilter, type GroupUnit } from '@shiftworth/reports';
import { usePeriod } from '../../hooks/usePeriod';
import { ALL_TIME } from '../../hooks/usePricedShifts';
import { useSlot } from '../../hooks/useSlot';
import { shiftIndexSlot } from '../../store/slots';

const MOST_DAYS_LISTED_BY_DAY = 92;

export type History = ReturnType<typeof useHistory>;

/** What History is asked to show, and the ways to change that. */
export function useHistory() {
  const navigation = useNavigation();
  const period = usePeriod('month');
  const [filter, setFilter] = useState(NO_FILTER);
  const { countByJob } = useSlot(shiftIndexSlot);
  const range = rangeOf(filter, period.range);
  const groupUnit: GroupUnit =
    daysBetween(range.from, range.to) < MOST_DAYS_LISTED_BY_DAY
      ? 'day'
      : 'month';
  const suggestsDate =
    filter.dates === 'period' && (period.unit === 'day' || !period.isCurrent);

  return {
    period,
    filter,
    range,
    groupUnit,
    hasShifts: Object.values(countByJob).some(count => count > 0),
    isFiltered: !isSameFilter(filter, NO_FILTER),
    changeFilter: (change: Partial<ShiftFilter>) =>
      setFilter(current => ({ ...current, ...change })),
    clearFilter: () => setFilter(NO_FILTER),
    openView(view: SavedView) {
      setFilter(view.filter);
      period.setUnit(view.grouping);
      period.goToToday();
    },
    addShift: () =>
      navigation.navigate(
        'ShiftEditor',
        suggestsDate ? { date: range.to } : {},
      ),
  };
}

function rangeOf({ dates }: ShiftFilter, period: DateRange): DateRange {
  if (dates === 'period') {
    return period;
  }
  return dates === 'all' ? ALL_TIME : dates;
}
