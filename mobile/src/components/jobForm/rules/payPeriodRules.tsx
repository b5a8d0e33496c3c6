import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import {
  daysBetween,
  nextPayday,
  paydayOf,
  payPeriodOf,
  periodOf,
} from '@shiftworth/pay';
import { PAY_FREQUENCIES, type PaySchedule } from '@shiftworth/records';
import { useToday } from '../../../hooks/useNow';
import { useSettings } from '../../../hooks/useSettings';
import { useFormat } from '../../../providers/FormatProvider';
import {
  DateTimeField,
  ListCard,
  ListRow,
  SelectField,
  Text,
} from '../../../ui';
import { useJobField } from '../useJobField';
import type { RuleGroup } from './ruleGroup';

type Frequency = PaySchedule['frequency'];

export const payPeriodRules: RuleGroup = {
  titleKey: 'job.payPeriod.title',
  glyph: CalendarRange,
  fields: ['paySchedule'],
  Fields: PayPeriodFields,
  summarise: ({ paySchedule }, t) =>
    paySchedule
      ? t(`job.payPeriod.frequencies.${paySchedule.frequency}`)
      : t('job.notSet'),
};

function unitOf(frequency: Frequency) {
  return frequency === 'monthly' || frequency === 'twiceMonthly'
    ? 'month'
    : 'week';
}

function PayPeriodFields() {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const { value: schedule, onChange } = useJobField('paySchedule');

  function scheduleFor(frequency: Frequency): PaySchedule {
    const unit = unitOf(frequency);
    return schedule && unitOf(schedule.frequency) === unit
      ? { ...schedule, frequency }
      : {
          frequency,
          start: periodOf(unit, today, weekStartsOn).from,
          paydayAfterDays: 0,
        };
  }

  return (
    <>
      <Text color="muted">{t('job.payPeriod.intro')}</Text>
      <SelectField<Frequency | 'notSet'>
        label={t('job.payPeriod.frequency')}
        value={schedule?.frequency ?? 'notSet'}
        onChange={chosen =>
          onChange(chosen === 'notSet' ? null : scheduleFor(chosen))
        }
        options={[
          { value: 'notSet', label: t('job.notSet') },
          ...PAY_FREQUENCIES.map(value => ({
            value,
            label: t(`job.payPeriod.frequencies.${value}`),
          })),
        ]}
      />
      {schedule && <ScheduleDates schedule={schedule} onChange={onChange} />}
    </>
  );
}

function ScheduleDates({
  schedule,
  onChange,
}: {
  schedule: PaySchedule;
  onChange(schedule: PaySchedule): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { error } = useJobField('paySchedule.paydayAfterDays');
  const period = payPeriodOf(schedule, schedule.start);
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('job.payPeriod.start')}
        value={schedule.start}
        onChange={start => onChange({ ...schedule, start })}
      />
      <DateTimeField
        mode="date"
        label={t('job.payPeriod.payday')}
        hint={t('job.payPeriod.paydayHint', { range: format.range(period) })}
        error={error}
        value={paydayOf(schedule, period)}
        onChange={payday =>
          onChange({
            ...schedule,
            paydayAfterDays: daysBetween(period.to, payday),
          })
        }
      />
      <ListCard>
        <ListRow
          glyph={CalendarRange}
          title={t('job.payPeriod.current')}
          detail={format.range(payPeriodOf(schedule, today))}
        />
        <ListRow
          glyph={Banknote}
          title={t('job.payPeriod.next')}
          detail={format.date(nextPayday(schedule, today).date)}
        />
      </ListCard>
    </>
  );
}
