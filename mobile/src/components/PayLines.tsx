import { useTranslation } from 'react-i18next';
import type { PayLine } from '@shiftworth/pay';
import { roundingDifference } from '@shiftworth/reports';
import { useFormat } from '../providers/FormatProvider';
import { Column } from '../ui';
import { AmountRow } from './AmountRow';

interface Props {
  lines: PayLine[];
  /** Where the rounded lines miss it, a last line makes up the difference. */
  total: number;
}

/** Explains an amount line by line, as a payslip does. */
export function PayLines({ lines, total }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const rounding = roundingDifference(
    total,
    lines.map(({ amount }) => amount),
    format.currencyDigits,
  );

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
      {rounding !== 0 && (
        <AmountRow name={t('pay.rounding')} amount={rounding} />
      )}
    </Column>
  );
}
