import { useTranslation } from 'react-i18next';
import type { PayslipCheck } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { removeCheck } from '../../store/payslipActions';
import { Button, useConfirm } from '../../ui';

interface Props {
  check: PayslipCheck;
  onRemoved(): void;
}

export function RemoveCheckButton({ check, onRemoved }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function remove() {
    const agreed = await confirm({
      title: t('payslip.form.removeTitle'),
      message: t('payslip.form.removeMessage'),
      confirmLabel: t('payslip.form.removeConfirm'),
      danger: true,
    });
    if (agreed) {
      await removeCheck(store, check);
      onRemoved();
    }
  }

  return (
    <Button
      look="softDanger"
      label={t('payslip.form.remove')}
      onPress={() => attempt(remove)}
    />
  );
}
