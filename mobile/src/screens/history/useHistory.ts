import { useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@shiftworth/pay';
import {
  NO_FILTER,
  type DateRange,
  type SavedView,
  type ShiftFilter,
} from '@shiftworth/records';
import { isSameFilter, type GroupUnit } from '@shiftworth/reports';
import { useActiveJob } from '../../hooks/useActiveJob';
import { usePeriod } from '../../hooks/usePeriod';
import { ALL_TIME } from '../../hooks/usePricedShifts';
import { useScheduledJobs } from '../../hooks/useScheduledJobs';
import { useShiftCount } from '../../hooks/useShiftCount';
import { useHistoryLayout } from './useHistoryLayout';

const MOST_DAYS_LISTED_BY_DAY = 92;

export type History = ReturnType<typeof useHistory>;

/** What History is asked to show, and the ways to change that. */
export function useHistory() {
  const navigation = useNavigation();
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const [scheduledJob, choosePayJob] = useScheduledJob(chosenFilter);
  const [layout, chooseLayout] = useHistoryLayout();
  const period = usePeriod(
    'month',
    scheduledJob?.paySchedule,
    layout === 'calendar' ? 'month' : undefined,
  );
  const payJob =
    chosenFilter.dates === 'period' && period.unit === 'payPeriod'
      ? scheduledJob
      : undefined;
  const { filter, appliedFilter } = useMemo(
    () => filtersFor(chosenFilter, payJob?.id),
    [chosenFilter, payJob?.id],
  );
  const hasShifts = useShiftCount() > 0;
  const range = rangeOf(filter, period.range);
  const groupUnit: GroupUnit =
    daysBetween(range.from, range.to) < MOST_DAYS_LISTED_BY_DAY
      ? 'day'
      : 'month';
  const suggestsDate =
    filter.dates === 'period' && (period.unit === 'day' || !period.isCurrent);

  return {
    layout,
    chooseLayout,
    period,
    payJob,
    choosePayJob,
    filter,
    appliedFilter,
    range,
    groupUnit,
    hasShifts,
    isFiltered: !isSameFilter(filter, NO_FILTER),
    changeFilter: (change: Partial<ShiftFilter>) =>
      setFilter(current => ({ ...current, ...change })),
    clearFilter: () => setFilter(NO_FILTER),
    async openView(view: SavedView) {
      setFilter(view.filter);
      choosePayJob(view.payJobId);
      period.setUnit(view.grouping);
      period.goToToday();
      const isMonthly =
        view.grouping === 'month' && view.filter.dates === 'period';
      if (layout === 'calendar' && !isMonthly) {
        await chooseLayout('list');
      }
    },
    addShift: () =>
      navigation.navigate(
        'ShiftEditor',
        suggestsDate ? { date: range.to } : {},
      ),
  };
}

/** Whose pay periods to offer: the job chosen, else one filtered for, else the one on Today. */
function useScheduledJob({ jobIds }: ShiftFilter) {
  const jobs = useScheduledJobs();
  const activeJob = useActiveJob();
  const [chosenId, choose] = useState<string>();
  const [preferred] = [chosenId, ...jobIds, activeJob?.id].flatMap(id =>
    jobs.filter(job => job.id === id),
  );
  return [preferred ?? jobs[0], choose] as const;
}

/** A pay period belongs to one job, which takes the place of the filter's jobs. */
function filtersFor(chosen: ShiftFilter, payJobId: string | undefined) {
  return payJobId === undefined
    ? { filter: chosen, appliedFilter: chosen }
    : {
        filter: { ...chosen, jobIds: NO_FILTER.jobIds },
        appliedFilter: { ...chosen, jobIds: [payJobId] },
      };
}

function rangeOf({ dates }: ShiftFilter, period: DateRange): DateRange {
  if (dates === 'period') {
    return period;
  }
  return dates === 'all' ? ALL_TIME : dates;
}
