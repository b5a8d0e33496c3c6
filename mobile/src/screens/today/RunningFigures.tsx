import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { MINUTE, type CurrentRate, type PricedShift } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { Readings } from '../../components/Readings';
import { useFormat } from '../../providers/FormatProvider';
import { Badge, Column, Hint, Meter, Row } from '../../ui';

interface Props {
  open: PricedShift;
  rate: CurrentRate;
  now: Instant;
}

/** The rate in force, the running times, and the way to overtime. */
export function RunningFigures({ open, rate, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row wrap style={styles.rates}>
        {rate.hourly !== null && (
          <Badge
            label={t('pay.per.hour', { amount: format.money(rate.hourly) })}
          />
        )}
        {rate.boosts.map(format.lineName).map(name => (
          <Badge key={name} tone="success" label={name} />
        ))}
      </Row>
      <Readings
        readings={[
          {
            label: t('today.elapsed'),
            figure: format.stopwatch(
              Math.max(0, now - open.shift.start) / MINUTE,
            ),
          },
          {
            label: t('today.breakTime'),
            figure: format.stopwatch(open.breakMin + open.paidBreakMin),
          },
          {
            label: t('shift.worked'),
            figure: format.stopwatch(open.workedMin),
          },
        ]}
      />
      {rate.minutesUntilOvertime !== null && (
        <OvertimeMeter
          workedMin={open.workedMin}
          leftMin={rate.minutesUntilOvertime}
        />
      )}
    </>
  );
}

function OvertimeMeter({
  workedMin,
  leftMin,
}: {
  workedMin: number;
  leftMin: number;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const label =
    leftMin > 0
      ? t('today.untilOvertime', { time: format.duration(Math.ceil(leftMin)) })
      : t('today.inOvertime');
  return (
    <Column gap="xs">
      <Meter
        label={label}
        share={leftMin > 0 ? workedMin / (workedMin + leftMin) : 1}
      />
      <Hint aria-hidden centered>
        {label}
      </Hint>
    </Column>
  );
}

const styles = StyleSheet.create({ rates: { justifyContent: 'center' } });
