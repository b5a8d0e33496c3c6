import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { totalsOf, type PricedShift } from '@shiftworth/pay';
import { splitByJob } from '@shiftworth/reports';
import { space } from '@shiftworth/theme';
import { AmountRow } from './AmountRow';
import { SalaryNote } from './SalaryNote';
import { useSlot } from '../hooks/useSlot';
import { useFormat } from '../providers/FormatProvider';
import { jobsSlot } from '../store/slots';
import { Card, Chip, Column, Dot, Row, Text } from '../ui';

// An amount in the millions is set smaller, to stay on its line.
const LONG_AMOUNT = 15;

export function TotalsCard({ shifts }: { shifts: PricedShift[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsSplit, setShowsSplit] = useState(false);
  const split = splitByJob(useSlot(jobsSlot), shifts);
  const hasSeveralJobs = split.length > 1;
  const { pay, workedMin, otMin, otPay, leaveMin, sickMin, extrasPay } =
    totalsOf(shifts);
  const amount = format.money(pay);
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Text
          variant={amount.length > LONG_AMOUNT ? 'figure' : 'title'}
          tabular
          aria-label={t('history.totals.pay', { amount })}
        >
          {amount}
        </Text>
        {hasSeveralJobs ? (
          <Chip
            label={t('history.totals.byJob')}
            selected={showsSplit}
            onPress={() => setShowsSplit(!showsSplit)}
          />
        ) : (
          <Text variant="label" color="muted">
            {t('shift.count', { count: shifts.length })}
          </Text>
        )}
      </Row>
      <Column gap="xxs">
        <Line label={t('shift.worked')} figure={format.duration(workedMin)} />
        <Line label={t('shift.overtime')} figure={format.duration(otMin)} />
        {otPay > 0 && (
          <Line
            label={t('history.totals.overtimePay')}
            figure={format.money(otPay)}
          />
        )}
        {leaveMin > 0 && (
          <Line
            label={t('shift.types.leave')}
            figure={format.duration(leaveMin)}
          />
        )}
        {sickMin > 0 && (
          <Line
            label={t('shift.types.sick')}
            figure={format.duration(sickMin)}
          />
        )}
        {extrasPay > 0 && (
          <Line label={t('shift.extras')} figure={format.money(extrasPay)} />
        )}
      </Column>
      <SalaryNote shifts={shifts} />
      {hasSeveralJobs &&
        showsSplit &&
        split.map(({ job, totals }) => (
          <Row key={job.id} gap="md">
            <Dot color={job.color} />
            <Column grow>
              <AmountRow
                name={job.name}
                detail={format.duration(totals.workedMin)}
                amount={totals.pay}
              />
            </Column>
          </Row>
        ))}
    </Card>
  );
}

function Line({ label, figure }: { label: string; figure: string }) {
  return (
    <Row spread wrap accessible aria-label={`${label}, ${figure}`}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" tabular>
        {figure}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
});
