import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recentRange, usualWeekOf } from '@shiftworth/reports';
import { Loaded } from '../../components/Loaded';
import { useActiveJob, useCurrentJobs } from '../../hooks/useActiveJob';
import { useToday } from '../../hooks/useNow';
import { useRetry } from '../../hooks/useRetry';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { Notice, Screen } from '../../ui';
import { ScenarioForm } from './ScenarioForm';

export function SimulatorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tries, retry] = useRetry();
  return (
    <Screen title={t('simulator.title')} onBack={navigation.goBack}>
      <Simulator key={tries} onRetry={retry} />
    </Screen>
  );
}

function Simulator({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const mainJob = useActiveJob();
  const jobs = useCurrentJobs();
  const shifts = useShiftsToPrice(recentRange(today));
  if (!mainJob) {
    return (
      <Notice
        title={t('simulator.noJob.title')}
        message={t('simulator.noJob.message')}
      />
    );
  }
  return (
    <Loaded {...shifts} onRetry={onRetry}>
      {finished => (
        <ScenarioForm usual={usualWeekOf(mainJob, jobs, finished, today)} />
      )}
    </Loaded>
  );
}
