import CalendarDays from 'lucide-react-native/icons/calendar-days';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { PricedShift } from '@shiftworth/pay';
import { habitsOf, RECENT_WEEKS, recentRange } from '@shiftworth/reports';
import { Loaded } from '../../components/Loaded';
import { useFormat } from '../../providers/FormatProvider';
import { Card, Icon, Row, Text, type Glyph } from '../../ui';
import { CardHeading } from './CardHeading';
import type { StatsCardProps } from './statsCardProps';
import { useShiftsOfJobs } from './useShiftsOfJobs';

export function HabitsCard({ jobs, today, onRetry }: StatsCardProps) {
  const { t } = useTranslation();
  const shifts = useShiftsOfJobs(jobs, recentRange(today));
  return (
    <Card>
      <CardHeading
        title={t('stats.habits.title')}
        detail={t('stats.habits.period', { weeks: RECENT_WEEKS })}
      />
      <Loaded {...shifts} onRetry={onRetry}>
        {priced => <Habits priced={priced} />}
      </Loaded>
    </Card>
  );
}

function Habits({ priced }: { priced: PricedShift[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const habits = habitsOf(priced);
  if (!habits) {
    return <Text color="muted">{t('stats.habits.empty')}</Text>;
  }
  const { averageStart, averageWorkedMin, busiestWeekday } = habits;
  return (
    <>
      <Habit
        glyph={AlarmClock}
        name={t('stats.habits.start')}
        figure={
          averageStart ? format.time(averageStart) : t('stats.habits.varies')
        }
      />
      <Habit
        glyph={Hourglass}
        name={t('stats.habits.length')}
        figure={format.duration(averageWorkedMin)}
      />
      <Habit
        glyph={CalendarDays}
        name={t('stats.habits.weekday')}
        figure={format.weekday(busiestWeekday)}
      />
    </>
  );
}

interface HabitProps {
  glyph: Glyph;
  name: string;
  figure: string;
}

function Habit({ glyph, name, figure }: HabitProps) {
  return (
    <Row gap="md" accessible aria-label={`${name}, ${figure}`}>
      <Icon glyph={glyph} color="accent" />
      <Row grow wrap spread gap="xs">
        <Text>{name}</Text>
        <Text variant="strong" tabular>
          {figure}
        </Text>
      </Row>
    </Row>
  );
}
