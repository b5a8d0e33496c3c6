import { useState } from 'react';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PAY_RULES } from '@shiftworth/records';
import {
  Card,
  DateTimeField,
  Hint,
  NumberField,
  SideBySide,
  SwitchRow,
} from '../../../ui';
import { useJobField } from '../useJobField';
import type { RuleGroup } from './ruleGroup';

const NO_EXTRA = 1;

export const nightRules: RuleGroup = {
  titleKey: 'job.night.title',
  glyph: Moon,
  fields: ['nightStart', 'nightEnd', 'nightMultiplier'],
  Fields: NightFields,
  appliesTo: ({ rateType }) => rateType === 'hourly',
  summarise: ({ nightStart, nightEnd, nightMultiplier }, t, format) =>
    nightMultiplier === NO_EXTRA
      ? t('ui.off')
      : t('job.night.summary', {
          start: format.time(nightStart),
          end: format.time(nightEnd),
          multiplier: format.number(nightMultiplier),
        }),
};

function NightFields() {
  const { t } = useTranslation();
  const start = useJobField('nightStart');
  const end = useJobField('nightEnd');
  const multiplier = useJobField('nightMultiplier');
  // Not derived from the value, which passes through 1 on the way to typing 1.25.
  const [paysExtra, setPaysExtra] = useState(multiplier.value !== NO_EXTRA);

  function switchExtra(on: boolean) {
    setPaysExtra(on);
    multiplier.onChange(on ? DEFAULT_PAY_RULES.nightMultiplier : NO_EXTRA);
  }

  return (
    <>
      <Card>
        <SwitchRow
          title={t('job.night.toggle')}
          value={paysExtra}
          onChange={switchExtra}
        />
        {paysExtra && (
          <NumberField
            {...multiplier}
            label={t('job.night.multiplier')}
            hint={t('job.night.multiplierHint')}
            unit={t('units.timesUnit')}
          />
        )}
      </Card>
      <SideBySide>
        <DateTimeField {...start} mode="time" label={t('job.night.start')} />
        <DateTimeField {...end} mode="time" label={t('job.night.end')} />
      </SideBySide>
      <Hint>{t('job.night.explanation')}</Hint>
    </>
  );
}
