import { useTranslation } from 'react-i18next';
import { addDays, periodOf } from '@shiftworth/pay';
import { useToday } from '../../hooks/useNow';
import { ALL_TIME } from '../../hooks/usePricedShifts';
import { useScheduledJobs } from '../../hooks/useScheduledJobs';
import { useSettings } from '../../hooks/useSettings';
import { Chip, ChipStrip } from '../../ui';
import type { Selection } from './useSelection';

const UNITS = ['month', 'week', 'year'] as const;

export function RangeShortcuts({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const jobs = useScheduledJobs();
  const periods = UNITS.flatMap(unit => {
    const current = periodOf(unit, today, weekStartsOn);
    const last = periodOf(unit, addDays(current.from, -1), weekStartsOn);
    return [
      { label: t(`history.period.${unit}.current`), range: current },
      { label: t(`history.period.${unit}.last`), range: last },
    ];
  });
  const shortcuts = [
    ...periods,
    { label: t('history.allTime'), range: ALL_TIME },
  ];
  return (
    <ChipStrip>
      {jobs.map(job => (
        <Chip
          key={job.id}
          label={
            jobs.length > 1
              ? t('history.period.payPeriod.ofJob', { name: job.name })
              : t('history.period.payPeriod.name')
          }
          selected={selection.payPeriodJob?.id === job.id}
          onPress={() => selection.choosePayPeriod(job, today)}
        />
      ))}
      {shortcuts.map(({ label, range }) => (
        <Chip
          key={label}
          label={label}
          selected={!selection.payPeriodJob && selection.isChosen(range)}
          onPress={() => selection.setRange(range)}
        />
      ))}
    </ChipStrip>
  );
}
