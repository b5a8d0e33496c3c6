import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeriesPoint, StatsUnit } from '@shiftworth/reports';
import { Column, Dot, Hint, Row, Text, useColors } from '../../../ui';
import { StatFigure } from '../StatFigure';
import { BarChart } from './BarChart';
import { useMeasure } from './useMeasure';

interface Props {
  unit: StatsUnit;
  points: SeriesPoint[];
}

/** A bar for each period, under the figures of the one that is chosen. */
export function SeriesChart({ unit, points }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const measure = useMeasure(unit);
  const [touched, setTouched] = useState<number>();

  const bars = points.map(({ range, totals }) => {
    const size = measure.sizeOf(totals);
    const words = {
      period: measure.writePeriod(range),
      figure: measure.writeValue(size.value),
      overtime: measure.writeValue(size.overtime),
    };
    return {
      ...size,
      words,
      label: measure.writeLabel(range.from),
      spokenLabel: t(
        `stats.chart.${size.overtime > 0 ? 'barWithOvertime' : 'bar'}`,
        words,
      ),
    };
  });
  const latestWorked = bars.map(({ value }) => value > 0).lastIndexOf(true);
  const selected =
    touched ?? (latestWorked < 0 ? bars.length - 1 : latestWorked);
  const reading = bars[selected];

  return (
    <Column gap="md">
      {reading && (
        <Column gap="xxs" accessible>
          <Text variant="label" color="muted">
            {reading.words.period}
          </Text>
          <StatFigure variant="title">{reading.words.figure}</StatFigure>
          <Row>
            {reading.overtime > 0 && <Dot color={colors.success} />}
            <Hint tabular>
              {reading.overtime > 0
                ? t('stats.chart.overtime', { figure: reading.words.overtime })
                : t('stats.chart.noOvertime')}
            </Hint>
          </Row>
        </Column>
      )}
      <BarChart
        label={t(`stats.chart.${unit}.title`)}
        bars={bars}
        selected={selected}
        onSelect={setTouched}
        writeTick={measure.writeTick}
      />
    </Column>
  );
}
