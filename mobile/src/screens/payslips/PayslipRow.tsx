import { useTranslation } from 'react-i18next';
import type { Payslip } from '@shiftworth/reports';
import { VERDICT_TONES } from '../../components/payslip/verdictTones';
import { useFormat } from '../../providers/FormatProvider';
import { Badge, Card, Column, Hint, Row, Text, Touchable } from '../../ui';
import type { Tone } from '../../ui/tones';

interface Props {
  payslip: Payslip;
  isOver: boolean;
  onPress(): void;
}

export function PayslipRow({ payslip, isOver, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const badge = useBadge(payslip, isOver);
  const dates = format.range(payslip.period);
  const gross = format.money(payslip.totals.pay);
  const detail = payslip.payday
    ? t('payslip.payday', { date: format.day(payslip.payday) })
    : t('shift.count', { count: payslip.totals.shifts });
  return (
    <Touchable
      aria-label={[dates, gross, detail, badge.label].join(', ')}
      onPress={onPress}
    >
      <Card>
        <Column gap="sm">
          <Row spread wrap>
            <Text variant="strong">{dates}</Text>
            <Text variant="strong" tabular>
              {gross}
            </Text>
          </Row>
          <Row spread wrap>
            <Hint>{detail}</Hint>
            <Badge {...badge} />
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

function useBadge(
  { verdict }: Payslip,
  isOver: boolean,
): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (!verdict) {
    return isOver
      ? { label: t('payslip.badge.unchecked'), tone: 'warning' }
      : { label: t('payslip.badge.running'), tone: 'info' };
  }
  const { status, owed, gap } = verdict;
  return {
    label: t(`payslip.badge.${status}`, { owed: money(owed), gap: money(gap) }),
    tone: VERDICT_TONES[status],
  };
}
