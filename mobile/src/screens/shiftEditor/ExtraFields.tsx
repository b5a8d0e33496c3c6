import { useState } from 'react';
import Coins from 'lucide-react-native/icons/coins';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inForce, type Job } from '@shiftworth/records';
import { useField } from '../../hooks/useField';
import { useFormat } from '../../providers/FormatProvider';
import { Button, NumberField, SideBySide } from '../../ui';
import type { ShiftForm } from './form/shiftForm';

/** Tips, bonus and mileage. Most shifts have none, so they start folded away. */
export function ExtraFields({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, watch } = useFormContext<ShiftForm>();
  const tips = useField(control, 'tips');
  const bonus = useField(control, 'bonus');
  const mileage = useField(control, 'mileage');
  const [unfolded, setUnfolded] = useState(
    [tips, bonus, mileage].some(({ value }) => value !== null),
  );
  const { mileageRate } = inForce(job.rules, watch('date'));

  if (!unfolded) {
    return (
      <Button
        look="soft"
        glyph={Coins}
        label={t('editor.extras.add')}
        onPress={() => setUnfolded(true)}
      />
    );
  }
  return (
    <>
      <SideBySide>
        <NumberField
          {...tips}
          optional
          label={t('pay.lines.tips')}
          unit={format.currency}
        />
        <NumberField
          {...bonus}
          optional
          label={t('pay.lines.bonus')}
          unit={format.currency}
        />
      </SideBySide>
      <NumberField
        {...mileage}
        optional
        label={t('editor.extras.distance')}
        hint={
          mileageRate === null
            ? t('editor.extras.noRate')
            : t('editor.extras.rate', { rate: format.rate(mileageRate) })
        }
      />
    </>
  );
}
