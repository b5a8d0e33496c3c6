import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { totalsOf, type PricedShift, type Totals } from '@shiftworth/pay';
import { splitByJob } from '@shiftworth/reports';
import { space } from '@shiftworth/theme';
import { useSlot } from '../hooks/useSlot';
import { useFormat } from '../providers/FormatProvider';
import { jobsSlot } from '../store/slots';
import { Card, Chip, Column, Dot, Row, Text } from '../ui';
import { AmountRow } from './AmountRow';
import { SalaryNote } from './SalaryNote';

// An amount in the millions is set smaller, to stay on its line.
const LONG_AMOUNT = 15;

export function TotalsCard({ shifts }: { shifts: PricedShift[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsSplit, setShowsSplit] = useState(false);
  const split = splitByJob(useSlot(jobsSlot), shifts);
  const hasSeveralJobs = split.length > 1;
  const totals = totalsOf(shifts);
  const amount = format.money(totals.pay);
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
      <Breakdown totals={totals} />
      <SalaryNote shifts={shifts} />
      {hasSeveralJobs &&
        showsSplit &&
        split.map(({ job, totals: { workedMin, pay } }) => (
          <Row key={job.id} gap="md">
            <Dot color={job.color} />
            <Column grow>
              <AmountRow
                name={job.name}
                detail={format.duration(workedMin)}
                amount={pay}
              />
            </Column>
          </Row>
        ))}
    </Card>
  );
}

function Breakdown({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { workedMin, otMin, otPay, leaveMin, sickMin, extrasPay } = totals;
  return (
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
        <Line label={t('shift.types.sick')} figure={format.duration(sickMin)} />
      )}
      {extrasPay > 0 && (
        <Line label={t('shift.extras')} figure={format.money(extrasPay)} />
      )}
    </Column>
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
