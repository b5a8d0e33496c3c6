import { useTranslation } from 'react-i18next';
import { FIXED_PERIODS, RATE_TYPES } from '@shiftworth/records';
import { useFormat } from '../../providers/FormatProvider';
import { NumberField, SegmentsField } from '../../ui';
import { useJobField } from './useJobField';

export function JobPayFields() {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const rateType = useJobField('rateType');
  const amount = useJobField('amount');
  const fixedPeriod = useJobField('fixedPeriod');
  return (
    <>
      <SegmentsField
        {...rateType}
        label={t('job.rateType')}
        options={RATE_TYPES.map(value => ({
          value,
          label: t(`job.rateTypes.${value}`),
        }))}
      />
      <NumberField
        {...amount}
        label={t(`job.amount.${rateType.value}`)}
        hint={t('job.amountHint')}
        unit={currency}
      />
      {rateType.value === 'fixed' && (
        <SegmentsField
          {...fixedPeriod}
          label={t('job.fixedPeriod')}
          options={FIXED_PERIODS.map(value => ({
            value,
            label: t(`job.fixedPeriods.${value}`),
          }))}
        />
      )}
    </>
  );
}
