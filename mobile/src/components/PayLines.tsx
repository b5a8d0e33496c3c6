import { useTranslation } from 'react-i18next';
import type { PayLine } from '@shiftworth/pay';
import { useFormat } from '../providers/FormatProvider';
import { Column } from '../ui';
import { AmountRow } from './AmountRow';

/** Explains an amount line by line, as a payslip does. */
export function PayLines({ lines }: { lines: PayLine[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="md">
      {lines.map((line, index) => {
        const time = format.duration(line.minutes);
        return (
          <AmountRow
            key={index}
            name={format.lineName(line)}
            detail={
              line.rate === null
                ? time
                : t('pay.timeAtRate', { time, rate: format.rate(line.rate) })
            }
            amount={line.amount}
          />
        );
      })}
    </Column>
  );
}
