import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { formFromJob, type Job } from '@shiftworth/records';
import { RULE_GROUPS } from '../../components/jobForm/ruleGroups';
import { JobRow } from '../../components/JobRow';
import { useCurrentJobs } from '../../hooks/useActiveJob';
import { useToday } from '../../hooks/useNow';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { jobsSlot } from '../../store/slots';
import { ListCard, ListRow, Section, Sheet } from '../../ui';

export function WorkSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const jobs = useCurrentJobs();
  const hasAnyJob = useSlot(jobsSlot).length > 0;
  const [choosingJob, setChoosingJob] = useState(false);
  const onlyJob = jobs.length === 1 ? jobs[0] : undefined;
  const { glyph, summarise } = RULE_GROUPS.overtime;

  function editOvertime(job: Job) {
    setChoosingJob(false);
    navigation.navigate('JobEditor', { jobId: job.id, onlyRules: 'overtime' });
  }

  return (
    <Section title={t('settings.work')}>
      <ListCard>
        <ListRow
          glyph={Briefcase}
          title={t('jobs.title')}
          detail={
            onlyJob?.name ?? t('settings.jobCount', { count: jobs.length })
          }
          onPress={() => navigation.navigate('Jobs')}
        />
        {jobs.length > 0 && (
          <ListRow
            glyph={glyph}
            title={t('settings.overtime')}
            detail={
              onlyJob
                ? summarise(formFromJob(onlyJob, today), t, format)
                : t('settings.perJob')
            }
            onPress={() =>
              onlyJob ? editOvertime(onlyJob) : setChoosingJob(true)
            }
          />
        )}
        {hasAnyJob && (
          <ListRow
            glyph={ReceiptText}
            title={t('payslip.listTitle')}
            detail={t('payslip.purpose')}
            onPress={() => navigation.navigate('Payslips', {})}
          />
        )}
        <ListRow
          glyph={CalendarSync}
          title={t('settings.rota')}
          detail={t('settings.rotaHint')}
          onPress={() => navigation.navigate('Rota')}
        />
      </ListCard>
      {choosingJob && (
        <Sheet
          title={t('settings.whichJob')}
          onClose={() => setChoosingJob(false)}
        >
          {jobs.map(job => (
            <JobRow key={job.id} job={job} onPress={() => editOvertime(job)} />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
