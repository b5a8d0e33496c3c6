import { useState } from 'react';
import { View } from 'react-native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { periodOf } from '@shiftworth/pay';
import {
  OVERTIME_PRESETS,
  presetOf,
  presetRules,
  type JobForm,
} from '@shiftworth/records';
import { useToday } from '../../../../hooks/useNow';
import { useServices } from '../../../../providers/ServicesProvider';
import { Button, ChoiceRow, Hint, ListCard, Section } from '../../../../ui';

type PresetName = keyof typeof OVERTIME_PRESETS;

const NAMES = Object.keys(OVERTIME_PRESETS) as PresetName[];

/** The phone's region first, then the presets of no region. The rest unfold. */
export function PresetChoices() {
  const { t } = useTranslation();
  const { region } = useServices().locale;
  const today = useToday();
  const { getValues, reset } = useFormContext<JobForm>();
  const chosen = useWatch({ compute: (form: JobForm) => presetOf(form) });
  const nearby = [
    ...NAMES.filter(name => OVERTIME_PRESETS[name].region === region),
    ...NAMES.filter(name => !OVERTIME_PRESETS[name].region),
  ];
  const others = NAMES.filter(name => !nearby.includes(name));
  const [showsAll, setShowsAll] = useState(
    others.some(name => name === chosen),
  );

  function choose(name: PresetName) {
    const form = getValues();
    const periodStart =
      form.overtimePeriod?.start ??
      periodOf('week', today, form.weekStartsOn).from;
    reset(
      { ...form, ...presetRules(name, periodStart) },
      { keepDefaultValues: true },
    );
  }

  return (
    <Section title={t('job.overtime.presetsTitle')}>
      <ListCard>
        <View role="radiogroup">
          {(showsAll ? [...nearby, ...others] : nearby).map(name => (
            <ChoiceRow
              key={name}
              title={t(`job.overtime.presets.${name}.name`)}
              detail={t(`job.overtime.presets.${name}.detail`)}
              chosen={name === chosen}
              onPress={() => choose(name)}
            />
          ))}
        </View>
        {!showsAll && (
          <Button
            look="plain"
            label={t('job.overtime.otherRegions')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
      <Hint>{t('job.overtime.presetsHint')}</Hint>
    </Section>
  );
}
