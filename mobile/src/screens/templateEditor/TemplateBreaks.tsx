import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@shiftworth/pay';
import {
  breakInMiddle,
  type Template,
  type TemplateBreak,
} from '@shiftworth/records';
import { minutesUntil, timeAfter } from '@shiftworth/reports';
import { useField } from '../../hooks/useField';
import { Button, Card, DateTimeField, SideBySide, SwitchRow } from '../../ui';

const USUAL_BREAK_MS = 30 * MINUTE;

export function TemplateBreaks() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<Template>();
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <BreakCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        look="soft"
        glyph={Plus}
        label={t('editor.breaks.add')}
        onPress={() => append(nextBreak(getValues()))}
      />
    </>
  );
}

function BreakCard({ index, onRemove }: { index: number; onRemove(): void }) {
  const { t } = useTranslation();
  const { control } = useFormContext<Template>();
  const shiftStart = useWatch({ control, name: 'start' });
  const { value, error, onChange, onBlur } = useField(
    control,
    `breaks.${index}`,
  );
  const start = timeAfter(shiftStart, value.afterMin);
  const number = index + 1;

  function change(fields: Partial<TemplateBreak>) {
    onChange({ ...value, ...fields });
    onBlur();
  }

  return (
    <Card>
      <SideBySide>
        <DateTimeField
          mode="time"
          label={t('editor.breaks.start', { number })}
          value={start}
          onChange={time =>
            change({ afterMin: minutesUntil(shiftStart, time) })
          }
        />
        <DateTimeField
          mode="time"
          label={t('editor.breaks.end', { number })}
          error={error}
          value={timeAfter(start, value.lengthMin)}
          onChange={time => change({ lengthMin: minutesUntil(start, time) })}
        />
      </SideBySide>
      <SwitchRow
        title={t('editor.breaks.paid', { number })}
        value={value.paid}
        onChange={paid => change({ paid })}
      />
      <Button
        look="plain"
        label={t('editor.breaks.remove', { number })}
        onPress={onRemove}
      />
    </Card>
  );
}

function nextBreak(template: Template): TemplateBreak {
  const breaks = template.breaks
    .map(({ afterMin, lengthMin }) => ({
      start: afterMin * MINUTE,
      end: (afterMin + lengthMin) * MINUTE,
    }))
    .sort((a, b) => a.start - b.start);
  const { start, end } = breakInMiddle(
    { start: 0, end: template.lengthMin * MINUTE, breaks },
    USUAL_BREAK_MS,
  );
  return {
    afterMin: start / MINUTE,
    lengthMin: (end - start) / MINUTE,
    paid: false,
  };
}
