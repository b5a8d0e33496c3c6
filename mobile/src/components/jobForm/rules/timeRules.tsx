import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { payRulesSchema, ROUNDING_STEPS } from '@shiftworth/records';
import { useFormat } from '../../../providers/FormatProvider';
import {
  Card,
  NumberField,
  SegmentsField,
  SelectField,
  SideBySide,
  SwitchRow,
} from '../../../ui';
import { useJobField } from '../useJobField';
import { summaryOf, type RuleGroup } from './ruleGroup';

const NO_ROUNDING = 0;
const USUAL_AUTO_BREAK = { lengthMin: 30, afterMin: 6 * 60 };

export const timeRules: RuleGroup = {
  titleKey: 'job.time.title',
  glyph: Coffee,
  fields: ['autoBreak', 'roundToMin', 'clockChange'],
  Fields: TimeFields,
  summarise: ({ autoBreak, roundToMin, clockChange }, t, format) =>
    summaryOf(
      [
        autoBreak !== null &&
          t('job.time.breakSummary', {
            length: format.duration(autoBreak.lengthMin),
            after: format.duration(autoBreak.afterMin),
          }),
        roundToMin !== null &&
          t('job.time.nearest', { time: format.duration(roundToMin) }),
        clockChange === 'wall' && t('job.time.clockChanges.wall.name'),
      ],
      t('job.time.asClocked'),
    ),
};

function TimeFields() {
  const { t } = useTranslation();
  const format = useFormat();
  const autoBreak = useJobField('autoBreak');
  const rounding = useJobField('roundToMin');
  const clockChange = useJobField('clockChange');
  return (
    <>
      <Card>
        <SwitchRow
          title={t('job.time.autoBreak')}
          detail={t('job.time.autoBreakHint')}
          value={autoBreak.value !== null}
          onChange={on => autoBreak.onChange(on ? USUAL_AUTO_BREAK : null)}
        />
        {autoBreak.value !== null && <AutoBreakFields />}
      </Card>
      <SelectField
        label={t('job.time.rounding')}
        hint={t('job.time.roundingHint')}
        value={rounding.value ?? NO_ROUNDING}
        onChange={step => rounding.onChange(step === NO_ROUNDING ? null : step)}
        options={[
          { value: NO_ROUNDING, label: t('job.time.noRounding') },
          ...ROUNDING_STEPS.map(value => ({
            value,
            label: t('job.time.nearest', { time: format.duration(value) }),
          })),
        ]}
      />
      <SegmentsField
        {...clockChange}
        label={t('job.time.clockChange')}
        hint={t(`job.time.clockChanges.${clockChange.value}.detail`)}
        options={payRulesSchema.shape.clockChange.options.map(value => ({
          value,
          label: t(`job.time.clockChanges.${value}.name`),
        }))}
      />
    </>
  );
}

function AutoBreakFields() {
  const { t } = useTranslation();
  const length = useJobField('autoBreak.lengthMin');
  const after = useJobField('autoBreak.afterMin');
  return (
    <SideBySide>
      <NumberField
        {...length}
        label={t('job.time.breakLength')}
        unit={t('job.time.minuteUnit')}
      />
      <NumberField
        {...after}
        label={t('job.time.breakAfter')}
        scale={60}
        unit={t('units.hourUnit')}
      />
    </SideBySide>
  );
}
