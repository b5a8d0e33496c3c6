import { StyleSheet, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { jobOf } from '@shiftworth/records';
import { gutter, space } from '@shiftworth/theme';
import { JobChips } from '../../components/JobChips';
import { useActiveJob } from '../../hooks/useActiveJob';
import { useSlot } from '../../hooks/useSlot';
import type { AppRoutes } from '../../navigation/routes';
import { jobsSlot } from '../../store/slots';
import { Screen } from '../../ui';
import { PayslipList } from './PayslipList';

export function PayslipsScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'Payslips'>) {
  const { t } = useTranslation();
  // An archived job can still owe money.
  const jobs = useSlot(jobsSlot);
  const activeJob = useActiveJob();
  const job = jobOf(jobs, route.params.jobId) ?? activeJob ?? jobs[0];
  return (
    <Screen
      title={t('payslip.listTitle')}
      onBack={navigation.goBack}
      scroll={false}
    >
      {job && (
        <>
          <View style={styles.jobs}>
            <JobChips
              jobs={jobs}
              chosen={job}
              onChoose={jobId => navigation.setParams({ jobId })}
            />
          </View>
          <PayslipList key={job.id} job={job} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  jobs: { paddingHorizontal: gutter, paddingBottom: space.sm },
});
