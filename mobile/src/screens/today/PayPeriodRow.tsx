import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import {
  dateOfShift,
  localDateOf,
  nextPayday,
  payPeriodOf,
  totalsOf,
} from '@shiftworth/pay';
import type { Job, PaySchedule } from '@shiftworth/records';
import { space } from '@shiftworth/theme';
import { AmountRow } from '../../components/AmountRow';
import { FailureBanner } from '../../components/FailureBanner';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { openShiftSlot } from '../../store/slots';
import { Column, Icon, ListCard, ListRow, Row, Touchable } from '../../ui';
import { useLiveNow } from './useLiveNow';
import { useLivePricing } from './useLivePricing';

export function PayPeriodRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return job.paySchedule ? (
    <PeriodEarnings job={job} schedule={job.paySchedule} />
  ) : (
    <ListCard>
      <ListRow
        glyph={ReceiptText}
        title={t('payslip.invite.title')}
        detail={t('payslip.invite.detail')}
        onPress={() =>
          navigation.navigate('JobEditor', {
            jobId: job.id,
            onlyRules: 'payPeriod',
          })
        }
      />
    </ListCard>
  );
}

function PeriodEarnings({
  job,
  schedule,
}: {
  job: Job;
  schedule: PaySchedule;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today, totals, error } = usePeriodTotals(job, schedule);
  if (error !== undefined) {
    return <FailureBanner error={error} />;
  }
  if (!totals) {
    return null;
  }
  const { date } = nextPayday(schedule, today);
  const title = t('history.period.payPeriod.current');
  const amount = format.money(totals.pay);
  const payday =
    date === today
      ? t('payslip.paydayToday')
      : t('payslip.nextPayday', { date: format.day(date) });
  return (
    <ListCard>
      <Touchable
        aria-label={[title, amount, payday].join(', ')}
        onPress={() => navigation.navigate('Payslips', { jobId: job.id })}
        style={styles.row}
      >
        <Row aria-hidden gap="xs">
          <Column grow>
            <AmountRow name={title} detail={payday} amount={totals.pay} />
          </Column>
          <Icon glyph={ChevronRight} size="sm" color="muted" />
        </Row>
      </Touchable>
    </ListCard>
  );
}

function usePeriodTotals(job: Job, schedule: PaySchedule) {
  const { clock } = useServices();
  const openShift = useSlot(openShiftSlot);
  const now = useLiveNow(openShift);
  const today = localDateOf(now, clock.zone());
  // A night shift stays in the period it began in.
  const day = openShift ? dateOfShift(openShift) : today;
  const { priced, error } = useLivePricing(payPeriodOf(schedule, day), {
    job,
    openShift,
    day,
    now,
  });
  const own = priced?.filter(({ shift }) => shift.jobId === job.id);
  return { today, totals: own && totalsOf(own), error };
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
