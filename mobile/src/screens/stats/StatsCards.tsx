import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobOf } from '@shiftworth/records';
import { JobFilterChips } from '../../components/filters/JobFilterChips';
import { useToday } from '../../hooks/useNow';
import { useRetry } from '../../hooks/useRetry';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { Chip, ChipStrip, Column } from '../../ui';
import { ChartCard } from './chart/ChartCard';
import { ForecastCard } from './ForecastCard';
import { HabitsCard } from './HabitsCard';
import { TrendCard } from './TrendCard';

export function StatsCards() {
  const { t } = useTranslation();
  const today = useToday();
  const allJobs = useSlot(jobsSlot);
  const [jobId, setJobId] = useState<string>();
  const [tries, onRetry] = useRetry();
  // Kept here, because a retry remounts the cards.
  const [weekPagesBack, setWeekPagesBack] = useState(0);
  const [monthPagesBack, setMonthPagesBack] = useState(0);
  const chosen = jobOf(allJobs, jobId);
  const jobs = useMemo(() => (chosen ? [chosen] : allJobs), [chosen, allJobs]);
  const card = { jobs, today, onRetry };
  return (
    <>
      {allJobs.length > 1 && (
        <ChipStrip>
          <Chip
            label={t('stats.allJobs')}
            selected={!chosen}
            onPress={() => setJobId(undefined)}
          />
          <JobFilterChips
            chosenIds={chosen ? [chosen.id] : []}
            onToggle={id => setJobId(id === jobId ? undefined : id)}
          />
        </ChipStrip>
      )}
      <Column key={tries}>
        <ForecastCard {...card} />
        <ChartCard
          {...card}
          unit="week"
          pagesBack={weekPagesBack}
          onPage={setWeekPagesBack}
        />
        <ChartCard
          {...card}
          unit="month"
          pagesBack={monthPagesBack}
          onPage={setMonthPagesBack}
        />
        <TrendCard {...card} />
        <HabitsCard {...card} />
      </Column>
    </>
  );
}
