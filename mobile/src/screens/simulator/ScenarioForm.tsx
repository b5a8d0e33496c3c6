import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftworth/records';
import type { UsualWeek } from '@shiftworth/reports';
import { useField } from '../../hooks/useField';
import { useFormat } from '../../providers/FormatProvider';
import { Button, Hint, NumberField, SideBySide } from '../../ui';
import { ProjectionCard } from './ProjectionCard';
import { scenarioFrom, scenarioSchema, type Scenario } from './scenario';

export function ScenarioForm({ usual }: { usual: UsualWeek }) {
  const { t } = useTranslation();
  const format = useFormat();
  const present = scenarioFrom(usual, format.currencyDigits);
  // The result follows each key, so the errors that hide it must too.
  const { control, reset, formState } = useForm<Scenario>({
    resolver: zodResolver(scenarioSchema),
    defaultValues: present,
    mode: 'onChange',
  });
  const { data: scenario } = scenarioSchema.safeParse(useWatch({ control }));
  return (
    <>
      <ProjectionCard
        scenario={scenario}
        present={present}
        otMultiplier={usual.otMultiplier}
      />
      <SideBySide>
        <ScenarioField control={control} name="rate" unit={format.currency} />
        <ScenarioField
          control={control}
          name="hours"
          unit={t('units.hourUnit')}
        />
      </SideBySide>
      <SideBySide>
        <ScenarioField control={control} name="weeks" />
        <ScenarioField
          control={control}
          name="overtimePercent"
          unit={t('simulator.percentUnit')}
        />
      </SideBySide>
      <Hint>
        {usual.isFromHistory
          ? t('simulator.fromHistory')
          : t('simulator.fromRate', { hours: present.hours })}
      </Hint>
      <Hint>
        {t('simulator.terms', {
          multiplier: format.number(usual.otMultiplier),
        })}
      </Hint>
      {formState.isDirty && (
        <Button
          look="soft"
          label={t('simulator.reset')}
          onPress={() => reset(present)}
        />
      )}
    </>
  );
}

interface FieldProps {
  control: Control<Scenario>;
  name: keyof Scenario;
  unit?: string;
}

function ScenarioField({ control, name, unit }: FieldProps) {
  const { t } = useTranslation();
  const field = useField(control, name);
  return (
    <NumberField
      {...field}
      label={t(`simulator.fields.${name}.label`)}
      error={
        field.error &&
        t(`simulator.fields.${name}.error`, { amount: LIMITS.amount })
      }
      unit={unit}
      selectTextOnFocus
    />
  );
}
