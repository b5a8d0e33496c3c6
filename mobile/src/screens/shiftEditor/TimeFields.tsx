import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { daysBetween, localDateOf } from '@shiftworth/pay';
import type { ShiftProblem } from '@shiftworth/records';
import { useField } from '../../hooks/useField';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import {
  Chip,
  Column,
  DateTimeField,
  ErrorText,
  Row,
  SideBySide,
  Text,
} from '../../ui';
import type { ShiftForm, ShiftSpan } from './form/shiftForm';
import type { WordedProblem } from './useShiftPreview';

const TIME_PROBLEMS: ShiftProblem['code'][] = [
  'endNotAfterStart',
  'shiftTooLong',
  'overlap',
];

interface Props {
  shift: ShiftSpan;
  problem?: WordedProblem;
  onRetimed(): void;
}

export function TimeFields({ shift, problem, onRetimed }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const { control } = useFormContext<ShiftForm>();
  const date = useField(control, 'date');
  const start = useField(control, 'start');
  const end = useField(control, 'end');
  const extraDay = useField(control, 'extraDay');
  const endDate = localDateOf(shift.end, shift.zone);
  const daysLater = daysBetween(date.value, endDate);
  const zoneHint =
    shift.zone === clock.zone()
      ? undefined
      : t('editor.otherZone', { place: placeOf(shift.zone) });
  const invalid = problem && TIME_PROBLEMS.includes(problem.code);
  const retime = (change: (time: string) => void) => (time: string) => {
    change(time);
    onRetimed();
  };
  return (
    <>
      <DateTimeField
        {...date}
        mode="date"
        label={t('editor.date')}
        hint={zoneHint}
      />
      <SideBySide>
        <DateTimeField
          {...start}
          mode="time"
          label={t('editor.start')}
          onChange={retime(start.onChange)}
          invalid={invalid}
        />
        <DateTimeField
          {...end}
          mode="time"
          label={t('editor.end')}
          onChange={retime(end.onChange)}
          invalid={invalid}
        />
      </SideBySide>
      {invalid && <ErrorText text={problem.text} />}
      <Row>
        <Column grow>
          <Text
            variant="label"
            color={daysLater > 0 ? 'accent' : 'muted'}
            aria-live="polite"
          >
            {daysLater > 0
              ? t('editor.endsLater', {
                  count: daysLater,
                  day: format.day(endDate),
                })
              : t('editor.endsSameDay')}
          </Text>
        </Column>
        <Chip
          label={t('editor.extraDay')}
          selected={extraDay.value}
          onPress={() => extraDay.onChange(!extraDay.value)}
        />
      </Row>
    </>
  );
}

/** `America/New_York` is New York. */
function placeOf(zone: string): string {
  return zone.replace(/.*\//, '').replace(/_/g, ' ');
}
