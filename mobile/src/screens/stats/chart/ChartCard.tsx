import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { seriesOf, seriesRange, type StatsUnit } from '@shiftworth/reports';
import { Loaded } from '../../../components/Loaded';
import { useSettings } from '../../../hooks/useSettings';
import { useSlot } from '../../../hooks/useSlot';
import { shiftIndexSlot } from '../../../store/slots';
import { Card, IconButton } from '../../../ui';
import { CardHeading } from '../CardHeading';
import type { StatsCardProps } from '../statsCardProps';
import { useShiftsOfJobs } from '../useShiftsOfJobs';
import { SeriesChart } from './SeriesChart';

interface Props extends StatsCardProps {
  unit: StatsUnit;
  pagesBack: number;
  onPage(pagesBack: number): void;
}

export function ChartCard({
  unit,
  pagesBack,
  onPage,
  jobs,
  today,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const { weekStartsOn } = useSettings();
  const { days } = useSlot(shiftIndexSlot);
  const range = seriesRange(unit, today, pagesBack, weekStartsOn);
  const shifts = useShiftsOfJobs(jobs, range);
  // Stored days are in UTC, so the first can hold a shift of the local day before.
  const hasEarlier = days !== null && days.from <= range.from;
  return (
    <Card style={styles.card}>
      <CardHeading title={t(`stats.chart.${unit}.title`)}>
        <IconButton
          glyph={ChevronLeft}
          label={t(`stats.chart.${unit}.earlier`)}
          disabled={!hasEarlier}
          onPress={() => onPage(pagesBack + 1)}
        />
        <IconButton
          glyph={ChevronRight}
          label={t(`stats.chart.${unit}.later`)}
          disabled={pagesBack === 0}
          onPress={() => onPage(pagesBack - 1)}
        />
      </CardHeading>
      <View style={styles.body}>
        <Loaded {...shifts} onRetry={onRetry}>
          {priced => (
            <SeriesChart
              key={range.from}
              unit={unit}
              points={seriesOf(priced, unit, range, weekStartsOn)}
            />
          )}
        </Loaded>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  // As high as a chart, so that the page holds still while another loads.
  body: { minHeight: 264, justifyContent: 'center' },
});
