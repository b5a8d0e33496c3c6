import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../providers/FormatProvider';
import { Hint, NumberField } from '../../../ui';
import { useJobField } from '../useJobField';
import { summaryOf, type RuleGroup } from './ruleGroup';

export const dutyRules: RuleGroup = {
  titleKey: 'job.duty.title',
  glyph: PhoneCall,
  fields: ['onCallHourly', 'shift24Amount'],
  Fields: DutyFields,
  summarise({ onCallHourly, shift24Amount }, t, format) {
    const parts = [
      onCallHourly !== null &&
        t('job.duty.onCallSummary', { amount: format.rate(onCallHourly) }),
      shift24Amount !== null &&
        t('job.duty.shift24Summary', { amount: format.rate(shift24Amount) }),
    ];
    return summaryOf(parts, t('job.duty.asNormal'));
  },
};

function DutyFields() {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const onCall = useJobField('onCallHourly');
  const shift24 = useJobField('shift24Amount');
  const optionalAmount = {
    optional: true,
    unit: currency,
    hint: t('job.duty.emptyHint'),
  };
  return (
    <>
      <NumberField
        {...onCall}
        {...optionalAmount}
        label={t('job.duty.onCall')}
      />
      <NumberField
        {...shift24}
        {...optionalAmount}
        label={t('job.duty.shift24')}
      />
      <Hint>{t('job.duty.explanation')}</Hint>
    </>
  );
}
