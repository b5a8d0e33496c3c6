import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { Button, Notice } from '../../ui';

export function NoSchedule({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      glyph={ReceiptText}
      title={t('payslip.invite.title')}
      message={t('payslip.invite.detail')}
    >
      <Button
        label={t('payslip.invite.action')}
        onPress={() =>
          navigation.navigate('JobEditor', {
            jobId: job.id,
            onlyRules: 'payPeriod',
          })
        }
      />
    </Notice>
  );
}
