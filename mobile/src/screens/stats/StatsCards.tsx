import { useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { Chip, ChipStrip, Column, Dot } from '../../ui';
import { ChartCard } from './chart/ChartCard';
import { ForecastCard } from './ForecastCard';
import { HabitsCard } from './HabitsCard';
import { TrendCard } from './TrendCard';

export function StatsCards() {
  const { t } = useTranslation();
  const today = useToday();
  const allJobs = useSlot(jobsSlot);
  const [jobId, setJobId] = useState<string>();
  const [tries, onRetry] = useReducer(count => count + 1, 0);
  const chosen = allJobs.find(({ id }) => id === jobId);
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
          {allJobs.map(job => (
            <Chip
              key={job.id}
              label={job.name}
              leading={<Dot color={job.color} />}
              selected={job === chosen}
              onPress={() => setJobId(job === chosen ? undefined : job.id)}
            />
          ))}
        </ChipStrip>
      )}
      <Column key={tries}>
        <ForecastCard {...card} />
        <ChartCard {...card} unit="week" />
        <ChartCard {...card} unit="month" />
        <TrendCard {...card} />
        <HabitsCard {...card} />
      </Column>
    </>
  );
}
