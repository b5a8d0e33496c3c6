import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  percentChange,
  trendOf,
  trendRange,
  type StatsUnit,
  type Trend,
} from '@shiftworth/reports';
import { Loaded } from '../../components/Loaded';
import { useSettings } from '../../hooks/useSettings';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useFormat } from '../../providers/FormatProvider';
import { Badge, Card, Column, Hint, Row, Segments, Text } from '../../ui';
import { CardHeading } from './CardHeading';
import { StatFigure } from './StatFigure';
import type { StatsCardProps } from './statsCardProps';

const UNITS: StatsUnit[] = ['week', 'month'];

export function TrendCard({ jobs, today, onRetry }: StatsCardProps) {
  const { t } = useTranslation();
  const { weekStartsOn } = useSettings();
  const [unit, setUnit] = useState<StatsUnit>('month');
  const period = { unit, today, weekStartsOn };
  const shifts = useShiftsToPrice(trendRange(period));
  return (
    <Card>
      <CardHeading title={t('stats.trend.title')} />
      <Segments
        label={t('stats.trend.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`stats.trend.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
      />
      <Loaded {...shifts} onRetry={onRetry}>
        {finished => <Comparison {...trendOf(jobs, finished, period)} />}
      </Loaded>
    </Card>
  );
}

function Comparison({ current, previous, hasSalary }: Trend) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row wrap gap="md" style={styles.changes}>
        <Change
          name={t('stats.hours')}
          before={previous.totals.workedMin}
          after={current.totals.workedMin}
          write={format.duration}
        />
        <Change
          name={t('stats.pay')}
          before={previous.totals.pay}
          after={current.totals.pay}
          write={format.money}
        />
      </Row>
      <Hint>
        {t('stats.trend.compared', {
          current: format.range(current.range),
          previous: format.range(previous.range),
        })}
      </Hint>
      {hasSalary && <Hint>{t('stats.trend.salary')}</Hint>}
    </>
  );
}

interface ChangeProps {
  name: string;
  before: number;
  after: number;
  write(value: number): string;
}

function Change({ name, before, after, write }: ChangeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = percentChange(before, after);
  const verdict =
    change === null
      ? undefined
      : t(`stats.trend.${directionOf(change)}`, {
          percent: format.percent(Math.abs(change)),
        });
  const hasRisen = change !== null && change > 0;
  const was = t('stats.trend.was', { figure: write(before) });
  return (
    <Column
      gap="xs"
      style={styles.change}
      accessible
      aria-label={[name, write(after), was, verdict].filter(Boolean).join(', ')}
    >
      <Text variant="overline" color="muted">
        {name}
      </Text>
      <StatFigure variant="figure">{write(after)}</StatFigure>
      <Hint>{was}</Hint>
      {verdict !== undefined && (
        <Row>
          <Badge label={verdict} tone={hasRisen ? 'success' : 'info'} />
        </Row>
      )}
    </Column>
  );
}

function directionOf(change: number) {
  if (change === 0) {
    return 'level';
  }
  return change > 0 ? 'up' : 'down';
}

const styles = StyleSheet.create({
  changes: { alignItems: 'flex-start' },
  change: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
