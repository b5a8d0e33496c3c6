import { useMemo, useState } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { payPeriodOf } from '@shiftworth/pay';
import {
  NO_FILTER,
  type DateRange,
  type LocalDate,
  type ShiftFilter,
} from '@shiftworth/records';
import { filterShifts } from '@shiftworth/reports';
import { toggled } from '../../components/filters/toggled';
import { usePeriod } from '../../hooks/usePeriod';
import { ALL_TIME, usePricedShifts } from '../../hooks/usePricedShifts';
import {
  useScheduledJobs,
  type ScheduledJob,
} from '../../hooks/useScheduledJobs';
import type { AppRoutes } from '../../navigation/routes';

export type Selection = ReturnType<typeof useSelection>;

/** Which shifts to export, starting from what the last screen showed. */
export function useSelection(first: AppRoutes['Export']) {
  const { t } = useTranslation();
  const thisMonth = usePeriod('month').range;
  const [chosen, setChosen] = useState(first.range ?? thisMonth);
  const [filter, setFilter] = useState(first.filter ?? NO_FILTER);
  // A month can also be a pay period. Chosen as a month, it keeps its date fields.
  const [isByDates, setIsByDates] = useState(false);
  const scheduledJobs = useScheduledJobs();
  const { data: priced, error } = usePricedShifts(chosen);
  const shifts = useMemo(
    () => priced && filterShifts(priced, filter),
    [priced, filter],
  );
  const isChosen = ({ from, to }: DateRange) =>
    from === chosen.from && to === chosen.to;
  const isPayPeriodOf = ({ id, paySchedule }: ScheduledJob) =>
    filter.jobIds.length === 1 &&
    filter.jobIds.includes(id) &&
    isChosen(payPeriodOf(paySchedule, chosen.from));
  const change = (part: Partial<ShiftFilter>) =>
    setFilter({ ...filter, ...part });
  const workedRange = {
    from: priced?.[0]?.date ?? thisMonth.from,
    to: priced?.[priced.length - 1]?.date ?? thisMonth.to,
  };

  return {
    range: isChosen(ALL_TIME) ? workedRange : chosen,
    isChosen,
    setRange(range: DateRange) {
      setChosen(range);
      setIsByDates(true);
    },
    payPeriodJob: isByDates ? undefined : scheduledJobs.find(isPayPeriodOf),
    choosePayPeriod({ id, paySchedule }: ScheduledJob, date: LocalDate) {
      setChosen(payPeriodOf(paySchedule, date));
      setIsByDates(false);
      change({ jobIds: [id] });
    },
    jobIds: filter.jobIds,
    toggleJob: (id: string) => change({ jobIds: toggled(filter.jobIds, id) }),
    chooseAllJobs: () => change({ jobIds: [] }),
    filters: removableFilters(filter, change, t),
    shifts,
    error,
  };
}

function removableFilters(
  filter: ShiftFilter,
  change: (part: Partial<ShiftFilter>) => void,
  t: TFunction,
) {
  const words = filter.words.trim();
  const filters: { name: string; remove(): void }[] = filter.types.map(
    type => ({
      name: t(`shift.types.${type}`),
      remove: () => change({ types: toggled(filter.types, type) }),
    }),
  );
  if (words !== '') {
    filters.push({
      name: t('report.noteHas', { words }),
      remove: () => change({ words: '' }),
    });
  }
  return filters;
}
