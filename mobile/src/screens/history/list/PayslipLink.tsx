import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import type { AppRoutes } from '../../../navigation/routes';
import { Button } from '../../../ui';

export function PayslipLink({ jobId, date }: AppRoutes['Payslip']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="soft"
      glyph={ReceiptText}
      label={t('history.openPayslip')}
      onPress={() => navigation.navigate('Payslip', { jobId, date })}
    />
  );
}
