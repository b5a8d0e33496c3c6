import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { payRulesSchema } from '@shiftworth/records';
import { Card, NumberField, Section, SegmentsField } from '../../../ui';
import { useJobField } from '../useJobField';
import { DoubleTimeFields } from './overtime/DoubleTimeFields';
import { PresetChoices } from './overtime/PresetChoices';
import { ThresholdFields } from './overtime/ThresholdFields';
import { summaryOf, type RuleGroup } from './ruleGroup';

export const overtimeRules: RuleGroup = {
  titleKey: 'job.overtime.title',
  glyph: Hourglass,
  fields: [
    'dailyOtThresholdMin',
    'weeklyOtThresholdMin',
    'weekStartsOn',
    'overtimePeriod',
    'otMultiplier',
    'overtimeBase',
    'doubleTimeThresholdMin',
    'seventhDay',
    'doubleTimeMultiplier',
  ],
  Fields: OvertimeFields,
  summarise(form, t, format) {
    const {
      dailyOtThresholdMin: daily,
      weeklyOtThresholdMin: weekly,
      doubleTimeThresholdMin: double,
      overtimePeriod: period,
    } = form;
    const limits = [
      daily !== null &&
        t('job.overtime.aDay', { time: format.duration(daily) }),
      weekly !== null &&
        t(period ? 'job.overtime.aPeriod' : 'job.overtime.aWeek', {
          time: format.duration(weekly),
          days: period?.days,
        }),
    ].filter(Boolean);
    const hasLimit = limits.length > 0;
    const parts = [
      hasLimit &&
        t('job.overtime.summary', {
          limits: limits.join(t('job.overtime.or')),
          multiplier: format.number(form.otMultiplier),
        }),
      double !== null &&
        t('job.overtime.doubleSummary', {
          time: format.duration(double),
          multiplier: format.number(form.doubleTimeMultiplier),
        }),
      form.seventhDay && t('job.overtime.seventhDay'),
      hasLimit &&
        form.overtimeBase === 'average' &&
        t('job.overtime.bases.average.name'),
    ];
    return summaryOf(parts, t('ui.off'));
  },
};

function OvertimeFields() {
  const { t } = useTranslation();
  const multiplier = useJobField('otMultiplier');
  const base = useJobField('overtimeBase');
  return (
    <>
      <PresetChoices />
      <ThresholdFields />
      <Section title={t('job.overtime.paysTitle')}>
        <Card>
          <NumberField
            {...multiplier}
            label={t('job.overtime.multiplier')}
            hint={t('job.overtime.multiplierHint')}
            unit={t('units.timesUnit')}
          />
          <SegmentsField
            {...base}
            label={t('job.overtime.base')}
            hint={t(`job.overtime.bases.${base.value}.detail`)}
            options={payRulesSchema.shape.overtimeBase.options.map(value => ({
              value,
              label: t(`job.overtime.bases.${value}.name`),
            }))}
          />
        </Card>
      </Section>
      <DoubleTimeFields />
    </>
  );
}
