import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { JobRow } from '../../components/JobRow';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { Button, ListCard, Notice, Screen, Section } from '../../ui';

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useSlot(jobsSlot);
  const current = jobs.filter(job => !job.archived);
  const archived = jobs.filter(job => job.archived);
  const row = (job: Job) => (
    <JobRow
      key={job.id}
      job={job}
      onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
    />
  );
  return (
    <Screen
      title={t('jobs.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          glyph={Plus}
          label={t('jobs.add')}
          onPress={() => navigation.navigate('JobEditor', {})}
        />
      }
    >
      {current.length > 0 ? (
        <ListCard>{current.map(row)}</ListCard>
      ) : (
        <Notice
          glyph={Briefcase}
          title={t('jobs.none')}
          message={t('jobs.noneHint')}
        />
      )}
      {archived.length > 0 && (
        <Section title={t('jobs.archived')}>
          <ListCard>{archived.map(row)}</ListCard>
        </Section>
      )}
    </Screen>
  );
}
