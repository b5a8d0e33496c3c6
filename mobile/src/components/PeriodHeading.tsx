import { useTranslation } from 'react-i18next';
import type { Period } from '../hooks/usePeriod';
import type { Format } from '../i18n/format';
import { useFormat } from '../providers/FormatProvider';
import { Chip, Stepper } from '../ui';

export interface PeriodProps {
  period: Period;
  /** Whose pay period it is. */
  jobName?: string;
}

export function PeriodHeading({ period, jobName }: PeriodProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit, isCurrent, isLast } = period;
  const nearness =
    isCurrent || isLast
      ? t(`history.period.${unit}.${isCurrent ? 'current' : 'last'}`)
      : undefined;
  return (
    <Stepper
      title={titleOf(period, format)}
      caption={jobName ?? nearness}
      previous={{
        label: t(`history.period.${unit}.previous`),
        onPress: period.previous,
      }}
      next={{ label: t(`history.period.${unit}.next`), onPress: period.next }}
    >
      {!isCurrent && (
        <Chip
          label={t('history.period.today')}
          spokenLabel={t('history.period.backToToday')}
          onPress={period.goToToday}
        />
      )}
    </Stepper>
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
