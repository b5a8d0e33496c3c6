import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import { jobOf, type Job, type LocalDate } from '@shiftworth/records';
import { payslipOn } from '@shiftworth/reports';
import { FailureBanner } from '../../components/FailureBanner';
import { NoSchedule } from '../../components/payslip/NoSchedule';
import { usePayslipSources } from '../../components/payslip/usePayslipSources';
import { useSlot } from '../../hooks/useSlot';
import type { AppRoutes } from '../../navigation/routes';
import { jobsSlot } from '../../store/slots';
import { Banner, Loading, Screen } from '../../ui';
import { CheckSection } from './CheckSection';
import { LinesSection } from './LinesSection';
import { SummaryCard } from './SummaryCard';
import { TakeHomeSection } from './TakeHomeSection';

export function PayslipScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<AppRoutes, 'Payslip'>) {
  const { t } = useTranslation();
  const job = jobOf(useSlot(jobsSlot), params.jobId);
  return (
    <Screen title={t('payslip.title')} onBack={navigation.goBack}>
      {job && <Contents job={job} date={params.date} />}
    </Screen>
  );
}

const LONGEST_PERIOD_DAYS = 31;

function Contents({ job, date }: { job: Job; date: LocalDate }) {
  const { t } = useTranslation();
  const { sources, error } = usePayslipSources(job, {
    from: addDays(date, -LONGEST_PERIOD_DAYS),
    to: addDays(date, LONGEST_PERIOD_DAYS),
  });
  if (!sources) {
    return error ? <FailureBanner error={error} /> : <Loading />;
  }
  const payslip = payslipOn(date, sources);
  if (!payslip) {
    return <NoSchedule job={job} />;
  }
  return (
    <>
      <SummaryCard job={job} payslip={payslip} />
      {payslip.payday === null && (
        <Banner
          tone="info"
          message={t(
            payslip.verdict ? 'payslip.earlierSchedule' : 'payslip.shortened',
          )}
        />
      )}
      <CheckSection job={job} payslip={payslip} />
      <LinesSection payslip={payslip} />
      {payslip.totals.pay > 0 && (
        <TakeHomeSection job={job} gross={payslip.totals.pay} />
      )}
    </>
  );
}
