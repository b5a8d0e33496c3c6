import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JobForm } from '@shiftworth/records';
import { useFormat } from '../../../providers/FormatProvider';
import {
  Button,
  Card,
  NumberField,
  SegmentsField,
  Text,
  TextField,
} from '../../../ui';
import { useJobField } from '../useJobField';
import { summaryOf, type RuleGroup } from './ruleGroup';

const UNITS = ['percent', 'perPeriod'] as const;

export const deductionRules: RuleGroup = {
  titleKey: 'job.deductions.title',
  glyph: Wallet,
  fields: ['deductions'],
  Fields: DeductionFields,
  summarise: ({ deductions }, t, format) =>
    summaryOf(
      deductions.map(({ name, unit, value }) =>
        t(`job.deductions.summary.${unit}`, {
          name,
          value:
            unit === 'percent' ? format.number(value) : format.money(value),
        }),
      ),
      t('job.deductions.none'),
    ),
};

function DeductionFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<JobForm, 'deductions'>({
    name: 'deductions',
  });
  return (
    <>
      <Text color="muted">{t('job.deductions.intro')}</Text>
      {fields.map(({ id }, index) => (
        <DeductionCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        look="soft"
        glyph={Plus}
        label={t('job.deductions.add')}
        onPress={() => append({ name: '', unit: 'percent', value: NaN })}
      />
    </>
  );
}

function DeductionCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const name = useJobField(`deductions.${index}.name`);
  const unit = useJobField(`deductions.${index}.unit`);
  const amount = useJobField(`deductions.${index}.value`);
  return (
    <Card>
      <TextField
        {...name}
        label={t('job.deductions.name')}
        placeholder={t('job.deductions.placeholder')}
      />
      <SegmentsField
        {...unit}
        label={t('job.deductions.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`job.deductions.units.${value}`),
        }))}
      />
      <NumberField
        {...amount}
        label={t('job.deductions.value')}
        unit={unit.value === 'percent' ? t('job.percentUnit') : currency}
      />
      <Button
        look="plain"
        label={t('job.deductions.remove')}
        onPress={onRemove}
      />
    </Card>
  );
}
