import { useTranslation } from 'react-i18next';
import type { PricedShift } from '@shiftworth/pay';
import { Hint } from '../ui';

/** Says why a period's first shift shows a whole salary. Draws nothing for other pay. */
export function SalaryNote({ shifts }: { shifts: PricedShift[] }) {
  const { t } = useTranslation();
  const hasSalary = shifts.some(({ lines }) =>
    lines.some(({ kind }) => kind === 'salary'),
  );
  return hasSalary && <Hint>{t('pay.salaryShared')}</Hint>;
}
