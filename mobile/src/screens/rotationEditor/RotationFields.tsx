import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Rotation } from '@shiftworth/records';
import { STARTER_ROTATIONS, type StarterRotation } from '@shiftworth/reports';
import { TemplateChip } from '../../components/TemplateChip';
import { useField } from '../../hooks/useField';
import { Chip, Field, Row, TextField } from '../../ui';
import { CycleGrid } from './CycleGrid';
import type { useTemplateChoices } from './useTemplateChoices';

export function RotationFields({
  choices,
  choiceFor,
}: ReturnType<typeof useTemplateChoices>) {
  const { t } = useTranslation();
  const { control } = useFormContext<Rotation>();
  const name = useField(control, 'name');
  const days = useField(control, 'days');
  const [pickedId, pick] = useState(choices[0]?.id ?? null);
  const nameOf = ({ key }: StarterRotation): string =>
    t(`rota.starters.${key}`);

  function startFrom(starter: StarterRotation) {
    const templateId = choiceFor(starter.template)?.id ?? null;
    pick(templateId);
    days.onChange(
      [...starter.cycle].map(day => (day === 'x' ? templateId : null)),
    );
    if (['', ...STARTER_ROTATIONS.map(nameOf)].includes(name.value)) {
      name.onChange(nameOf(starter));
    }
  }

  return (
    <>
      <Field label={t('rota.rotations.startFrom')}>
        <Row wrap>
          {STARTER_ROTATIONS.map(starter => (
            <Chip
              key={starter.key}
              label={nameOf(starter)}
              onPress={() => startFrom(starter)}
            />
          ))}
        </Row>
      </Field>
      <TextField {...name} label={t('rota.rotations.name')} />
      <Field
        label={t('rota.cycle.label')}
        error={days.error && t('rota.cycle.needsShift')}
      >
        <Row wrap>
          {choices.map(template => (
            <TemplateChip
              key={template.id}
              template={template}
              selected={template.id === pickedId}
              onPress={() => pick(template.id)}
            />
          ))}
        </Row>
        <CycleGrid
          days={days.value}
          templates={choices}
          pickedId={pickedId}
          onChange={days.onChange}
        />
      </Field>
    </>
  );
}
