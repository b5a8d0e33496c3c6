import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { takeHome } from '@shiftworth/pay';
import type { Job } from '@shiftworth/records';
import { AmountRow } from '../../components/AmountRow';
import { Button, Card, Hint, ListCard, ListRow, Section } from '../../ui';

export function TakeHomeSection({ job, gross }: { job: Job; gross: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deductions, net } = takeHome(gross, job.deductions);
  const editDeductions = () =>
    navigation.navigate('JobEditor', {
      jobId: job.id,
      onlyRules: 'deductions',
    });
  return (
    <Section title={t('payslip.takeHome.title')}>
      {deductions.length === 0 ? (
        <ListCard>
          <ListRow
            glyph={Wallet}
            title={t('payslip.takeHome.add')}
            detail={t('payslip.takeHome.addHint')}
            onPress={editDeductions}
          />
        </ListCard>
      ) : (
        <Card>
          {deductions.map(({ name, amount }, index) => (
            <AmountRow
              key={index}
              name={name}
              amount={amount > 0 ? -amount : 0}
            />
          ))}
          <AmountRow total name={t('payslip.takeHome.net')} amount={net} />
          <Hint>{t('payslip.takeHome.caveat')}</Hint>
          <Button
            look="soft"
            label={t('payslip.takeHome.change')}
            onPress={editDeductions}
          />
        </Card>
      )}
    </Section>
  );
}
