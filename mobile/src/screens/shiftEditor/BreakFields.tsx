import { StyleSheet } from 'react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@shiftworth/pay';
import { useFormat } from '../../providers/FormatProvider';
import {
  Column,
  DateTimeField,
  ErrorText,
  IconButton,
  Row,
  SegmentsField,
  SideBySide,
  SwitchRow,
} from '../../ui';
import { momentsDuring } from './form/moments';
import type { BreakForm, ShiftSpan } from './form/shiftForm';

interface Props {
  number: number;
  shift: ShiftSpan;
  value: BreakForm;
  error?: string;
  onChange(value: BreakForm): void;
  onRemove(): void;
}

export function BreakFields({
  number,
  shift,
  value,
  error,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = momentsDuring(shift, value.start).map((moment, index) => ({
    value: index > 0,
    label: format.day(localDateOf(moment, shift.zone)),
  }));
  return (
    <Column gap="sm">
      <Row gap="xs" style={styles.row}>
        <Column grow>
          <SideBySide>
            <DateTimeField
              mode="time"
              label={t('editor.breaks.start', { number })}
              invalid={error !== undefined}
              value={value.start}
              onChange={start => onChange({ ...value, start })}
            />
            <DateTimeField
              mode="time"
              label={t('editor.breaks.end', { number })}
              invalid={error !== undefined}
              value={value.end}
              onChange={end => onChange({ ...value, end })}
            />
          </SideBySide>
        </Column>
        <IconButton
          glyph={X}
          color="muted"
          label={t('editor.breaks.remove', { number })}
          onPress={onRemove}
        />
      </Row>
      {error !== undefined && <ErrorText text={error} />}
      <SwitchRow
        title={t('editor.breaks.paid', { number })}
        value={value.paid ?? false}
        onChange={paid => onChange({ ...value, paid })}
      />
      {days.length > 1 && (
        <SegmentsField
          label={t('editor.breaks.day', { number })}
          options={days}
          value={value.onLaterDay}
          onChange={onLaterDay => onChange({ ...value, onLaterDay })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
