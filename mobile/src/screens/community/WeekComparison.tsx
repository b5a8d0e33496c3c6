import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { SMALLEST_COHORT, type Api } from '@shiftworth/api';
import type { DateRange } from '@shiftworth/records';
import { Loaded } from '../../components/Loaded';
import { useFormat } from '../../providers/FormatProvider';
import { Card, Column, Hint, Notice, Section } from '../../ui';
import { PercentileCard } from './PercentileCard';
import { useComparison, type Comparison } from './useComparison';

const GLYPHS = { noShifts: CalendarDays, unfinished: Hourglass, tooFew: Users };

export function WeekComparison({ api, week }: { api: Api; week: DateRange }) {
  const { t } = useTranslation();
  const range = useFormat().range(week);
  const loadable = useComparison(api, week);
  return (
    <Section title={t('community.lastWeek', { range })}>
      <Loaded {...loadable}>
        {comparison => <Outcome comparison={comparison} />}
      </Loaded>
    </Section>
  );
}

function Outcome({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (typeof comparison === 'string') {
    return (
      <Card>
        <Notice
          glyph={GLYPHS[comparison]}
          title={t(`community.${comparison}.title`)}
          message={t(`community.${comparison}.message`, {
            smallest: SMALLEST_COHORT,
          })}
        />
      </Card>
    );
  }
  const { figures, percentiles } = comparison;
  return (
    <Column gap="md">
      <PercentileCard
        measure="hours"
        figure={format.duration(figures.hours * 60)}
        percentile={percentiles.hours}
      />
      <PercentileCard
        measure="hourlyPay"
        figure={format.money(figures.hourlyPay)}
        percentile={percentiles.hourlyPay}
      />
      <Hint>
        {t(`community.group.${figures.rateType}`, {
          members: format.number(percentiles.members),
          currency: figures.currency,
        })}
      </Hint>
    </Column>
  );
}
