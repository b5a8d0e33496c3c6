import Plus from 'lucide-react-native/icons/plus';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { FinishedShift } from '@shiftworth/records';
import { useField } from '../../hooks/useField';
import { Button, Column } from '../../ui';
import { BreakFields } from './BreakFields';
import { proposeBreak } from './form/proposeBreak';
import type { BreakForm, ShiftForm } from './form/shiftForm';
import type { WordedProblem } from './useShiftPreview';

interface Props {
  shift: FinishedShift;
  problem?: WordedProblem;
}

export function BreakList({ shift, problem }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<ShiftForm>();
  const { value: breaks, onChange } = useField(control, 'breaks');
  const faultyId = problem && 'breakId' in problem && problem.breakId;

  function change(edited: BreakForm) {
    onChange(
      breaks.map(pause =>
        pause.id === edited.id ? { ...edited, isRepeated: false } : pause,
      ),
    );
  }

  return (
    <Column gap="md">
      {breaks.map((pause, index) => (
        <BreakFields
          key={pause.id}
          number={index + 1}
          shift={shift}
          value={pause}
          error={pause.id === faultyId ? problem?.text : undefined}
          onChange={change}
          onRemove={() => onChange(breaks.filter(each => each !== pause))}
        />
      ))}
      <Button
        look="soft"
        glyph={Plus}
        label={t('editor.breaks.add')}
        onPress={() => onChange([...breaks, proposeBreak(shift, newId())])}
      />
    </Column>
  );
}
