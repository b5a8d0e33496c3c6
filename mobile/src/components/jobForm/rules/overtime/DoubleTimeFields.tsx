import { useTranslation } from 'react-i18next';
import { DEFAULT_PAY_RULES, paysDoubleTime } from '@shiftworth/records';
import { Card, NumberField, Section, SwitchRow } from '../../../../ui';
import { useJobField } from '../../useJobField';

const USUAL_THRESHOLD_MIN = 12 * 60;

export function DoubleTimeFields() {
  const { t } = useTranslation();
  const threshold = useJobField('doubleTimeThresholdMin');
  const seventhDay = useJobField('seventhDay');
  const multiplier = useJobField('doubleTimeMultiplier');
  const rules = {
    doubleTimeThresholdMin: threshold.value,
    seventhDay: seventhDay.value,
  };

  function change(next: typeof rules) {
    threshold.onChange(next.doubleTimeThresholdMin);
    seventhDay.onChange(next.seventhDay);
    // A mistake left in a hidden field would block saving.
    if (!paysDoubleTime(next)) {
      multiplier.onChange(DEFAULT_PAY_RULES.doubleTimeMultiplier);
    }
  }

  return (
    <Section title={t('job.overtime.doubleTitle')}>
      <Card>
        <SwitchRow
          title={t('job.overtime.double')}
          detail={t('job.overtime.doubleHint')}
          value={threshold.value !== null}
          onChange={on =>
            change({
              ...rules,
              doubleTimeThresholdMin: on ? USUAL_THRESHOLD_MIN : null,
            })
          }
        />
        {threshold.value !== null && (
          <NumberField
            {...threshold}
            label={t('job.overtime.doubleAfter')}
            scale={60}
            unit={t('units.hourUnit')}
          />
        )}
        <SwitchRow
          title={t('job.overtime.seventhDay')}
          detail={t('job.overtime.seventhDayHint')}
          value={seventhDay.value}
          onChange={on => change({ ...rules, seventhDay: on })}
        />
        {paysDoubleTime(rules) && (
          <NumberField
            {...multiplier}
            label={t('job.overtime.doubleMultiplier')}
            unit={t('units.timesUnit')}
          />
        )}
      </Card>
    </Section>
  );
}
