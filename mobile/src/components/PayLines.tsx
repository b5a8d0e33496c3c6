import { useTranslation } from 'react-i18next';
import type { PayLine } from '@shiftworth/pay';
import { useFormat } from '../providers/FormatProvider';
import { Column } from '../ui';
import { AmountRow } from './AmountRow';

/** Explains an amount line by line, as a payslip does. */
export function PayLines({ lines }: { lines: PayLine[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  function detailOf({ minutes, rate }: PayLine) {
    const time = format.duration(minutes);
    if (rate !== null) {
      return t('pay.timeAtRate', { time, rate: format.rate(rate) });
    }
    return minutes > 0 ? time : undefined;
  }

  return (
    <Column gap="md">
      {lines.map((line, index) => (
        <AmountRow
          key={index}
          name={format.lineName(line)}
          detail={detailOf(line)}
          amount={line.amount}
        />
      ))}
    </Column>
  );
}
