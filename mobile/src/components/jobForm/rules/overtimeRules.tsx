import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PAY_RULES, WEEKDAYS } from '@shiftworth/records';
import { useFormat } from '../../../providers/FormatProvider';
import { Card, NumberField, SelectField, SwitchRow, Text } from '../../../ui';
import { useJobField } from '../useJobField';
import type { RuleGroup } from './ruleGroup';

export const overtimeRules: RuleGroup = {
  titleKey: 'job.overtime.title',
  glyph: Hourglass,
  fields: [
    'dailyOtThresholdMin',
    'weeklyOtThresholdMin',
    'weekStartsOn',
    'otMultiplier',
  ],
  Fields: OvertimeFields,
  summarise(
    { dailyOtThresholdMin: daily, weeklyOtThresholdMin: weekly, otMultiplier },
    t,
    format,
  ) {
    const limits = [
      daily !== null &&
        t('job.overtime.aDay', { time: format.duration(daily) }),
      weekly !== null &&
        t('job.overtime.aWeek', { time: format.duration(weekly) }),
    ].filter(Boolean);
    return limits.length === 0
      ? t('ui.off')
      : t('job.overtime.summary', {
          limits: limits.join(t('job.overtime.or')),
          multiplier: format.number(otMultiplier),
        });
  },
};

function OvertimeFields() {
  const { t } = useTranslation();
  const format = useFormat();
  const daily = useJobField('dailyOtThresholdMin');
  const weekly = useJobField('weeklyOtThresholdMin');
  const weekStart = useJobField('weekStartsOn');
  const multiplier = useJobField('otMultiplier');
  const inHours = { scale: 60, unit: t('units.hourUnit') };
  return (
    <>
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
            label={t('job.overtime.weeklyAfter')}
          />
        )}
        {daily.value !== null && weekly.value !== null && (
          <Text variant="caption" color="muted">
            {t('job.overtime.explanation')}
          </Text>
        )}
      </Card>
      <NumberField
        {...multiplier}
        label={t('job.overtime.multiplier')}
        hint={t('job.overtime.multiplierHint')}
        unit={t('units.timesUnit')}
      />
      <SelectField
        {...weekStart}
        label={t('job.overtime.weekStart')}
        options={WEEKDAYS.map(value => ({
          value,
          label: format.weekday(value),
        }))}
      />
    </>
  );
}
