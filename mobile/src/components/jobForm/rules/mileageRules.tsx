import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../providers/FormatProvider';
import { NumberField } from '../../../ui';
import { useJobField } from '../useJobField';
import type { RuleGroup } from './ruleGroup';

export const mileageRules: RuleGroup = {
  titleKey: 'job.mileage.title',
  glyph: Car,
  fields: ['mileageRate'],
  Fields: MileageFields,
  summarise: ({ mileageRate }, t, format) =>
    mileageRate === null
      ? t('job.notSet')
      : t('job.mileage.summary', { amount: format.rate(mileageRate) }),
};

function MileageFields() {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const rate = useJobField('mileageRate');
  return (
    <NumberField
      {...rate}
      optional
      label={t('job.mileage.rate')}
      hint={t('job.mileage.hint')}
      placeholder={t('job.notSet')}
      unit={currency}
    />
  );
}
