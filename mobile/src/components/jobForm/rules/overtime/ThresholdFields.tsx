import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { periodOf } from '@shiftworth/pay';
import { DEFAULT_PAY_RULES, WEEKDAYS, type JobForm } from '@shiftworth/records';
import { useToday } from '../../../../hooks/useNow';
import { useFormat } from '../../../../providers/FormatProvider';
import {
  Card,
  DateTimeField,
  Hint,
  NumberField,
  Section,
  SelectField,
  SwitchRow,
} from '../../../../ui';
import { useJobField } from '../../useJobField';

const DAYS_IN_WEEK = 7;
const DAYS_IN_FORTNIGHT = 14;

export function ThresholdFields() {
  const { t } = useTranslation();
  const daily = useJobField('dailyOtThresholdMin');
  const weekly = useJobField('weeklyOtThresholdMin');
  const period = useJobField('overtimePeriod');
  const inHours = { scale: 60, unit: t('units.hourUnit') };
  return (
    <Section title={t('job.overtime.whenTitle')}>
      <Card>
        <SwitchRow
          title={t('job.overtime.daily')}
          value={daily.value !== null}
          onChange={on =>
            daily.onChange(on ? DEFAULT_PAY_RULES.dailyOtThresholdMin : null)
          }
        />
        {daily.value !== null && (
          <NumberField
            {...daily}
            {...inHours}
            label={t('job.overtime.dailyAfter')}
          />
        )}
        <SwitchRow
          title={t('job.overtime.weekly')}
          value={weekly.value !== null}
          onChange={on =>
            weekly.onChange(on ? DEFAULT_PAY_RULES.weeklyOtThresholdMin : null)
          }
        />
        {weekly.value !== null && (
          <NumberField
            {...weekly}
            {...inHours}
            label={t(
              period.value
                ? 'job.overtime.periodAfter'
                : 'job.overtime.weeklyAfter',
            )}
          />
        )}
        {daily.value !== null && weekly.value !== null && (
          <Hint>{t('job.overtime.explanation')}</Hint>
        )}
        <WeekFields />
      </Card>
    </Section>
  );
}

function WeekFields() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { getValues } = useFormContext<JobForm>();
  const weekly = useJobField('weeklyOtThresholdMin');
  const weekStart = useJobField('weekStartsOn');
  const period = useJobField('overtimePeriod');
  const start = periodOf('week', today, weekStart.value).from;

  // The threshold follows, or 40 h a week would silently become 40 h a fortnight.
  function switchPeriod(on: boolean) {
    const daysBefore = getValues('overtimePeriod')?.days || DAYS_IN_WEEK;
    const days = on ? DAYS_IN_FORTNIGHT : DAYS_IN_WEEK;
    period.onChange(on ? { days, start } : null);
    if (weekly.value !== null) {
      weekly.onChange(Math.round((weekly.value * days) / daysBefore));
    }
  }

  return (
    <>
      <SelectField
        {...weekStart}
        label={t('job.overtime.weekStart')}
        options={WEEKDAYS.map(value => ({
          value,
          label: format.weekday(value),
        }))}
      />
      <SwitchRow
        title={t('job.overtime.longer')}
        detail={t('job.overtime.longerHint')}
        value={period.value !== null}
        onChange={switchPeriod}
      />
      {period.value !== null && <LongerPeriodFields />}
    </>
  );
}

function LongerPeriodFields() {
  const { t } = useTranslation();
  const days = useJobField('overtimePeriod.days');
  const start = useJobField('overtimePeriod.start');
  return (
    <>
      <NumberField
        {...days}
        keyboardType="number-pad"
        label={t('job.overtime.periodDays')}
      />
      <DateTimeField
        {...start}
        mode="date"
        label={t('job.overtime.periodStart')}
      />
    </>
  );
}
