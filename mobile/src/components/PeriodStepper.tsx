import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { GROUPINGS } from '@shiftworth/records';
import type { Period } from '../hooks/usePeriod';
import type { Format } from '../i18n/format';
import { useFormat } from '../providers/FormatProvider';
import { Chip, Column, IconButton, Row, Segments, Text } from '../ui';

interface Props {
  period: Period;
  /** Whose pay period it is. */
  jobName?: string;
}

export function PeriodStepper({ period, jobName }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit, isCurrent, isLast, hasPayPeriods } = period;
  const units = GROUPINGS.filter(
    value => hasPayPeriods || value !== 'payPeriod',
  );
  const nearness =
    (isCurrent || isLast) &&
    t(`history.period.${unit}.${isCurrent ? 'current' : 'last'}`);
  const caption = jobName ?? nearness;
  return (
    <Column gap="sm">
      <Segments
        label={t('history.period.label')}
        options={units.map(value => ({
          value,
          label: t(`history.period.${value}.name`),
        }))}
        value={unit}
        onChange={period.setUnit}
      />
      <Row gap="xxs">
        <Column gap="xxs" grow>
          <Text role="heading" aria-live="polite" variant="heading">
            {titleOf(period, format)}
          </Text>
          {caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </Column>
        {!isCurrent && (
          <Chip
            label={t('history.period.today')}
            spokenLabel={t('history.period.backToToday')}
            onPress={period.goToToday}
          />
        )}
        <IconButton
          glyph={ChevronLeft}
          label={t(`history.period.${unit}.previous`)}
          onPress={period.previous}
        />
        <IconButton
          glyph={ChevronRight}
          label={t(`history.period.${unit}.next`)}
          onPress={period.next}
        />
      </Row>
    </Column>
  );
}

function titleOf({ unit, range }: Period, format: Format): string {
  switch (unit) {
    case 'day':
      return format.date(range.from);
    case 'week':
    case 'payPeriod':
      return format.range(range);
    case 'month':
      return format.month(range.from);
    case 'year':
      return format.year(range.from);
  }
}
