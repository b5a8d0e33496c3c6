import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { JobForm } from '@shiftworth/records';
import { useJobField } from '../../components/jobForm/useJobField';
import { useIsPremium } from '../../hooks/usePremium';
import { useFormat } from '../../providers/FormatProvider';
import { Button, Card, NumberField, SideBySide, TextField } from '../../ui';

export function ExtraRates() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const rateType = useWatch<JobForm, 'rateType'>({ name: 'rateType' });
  const { fields, append, remove } = useFieldArray<JobForm, 'extraRates'>({
    name: 'extraRates',
  });

  function add() {
    if (isPremium) {
      append({ rateId: newId(), label: '', amount: NaN });
    } else {
      navigation.navigate('Paywall', {});
    }
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <ExtraRate key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {rateType !== 'fixed' && (
        <Button
          look="soft"
          glyph={isPremium ? Plus : Sparkles}
          label={t('jobs.rates.add')}
          onPress={add}
        />
      )}
    </>
  );
}

function ExtraRate({ index, onRemove }: { index: number; onRemove(): void }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const label = useJobField(`extraRates.${index}.label`);
  const amount = useJobField(`extraRates.${index}.amount`);
  return (
    <Card>
      <SideBySide>
        <TextField
          {...label}
          label={t('jobs.rates.label')}
          placeholder={t('jobs.rates.placeholder')}
        />
        <NumberField
          {...amount}
          label={t('jobs.rates.amount')}
          unit={currency}
        />
      </SideBySide>
      <Button look="plain" label={t('jobs.rates.remove')} onPress={onRemove} />
    </Card>
  );
}
