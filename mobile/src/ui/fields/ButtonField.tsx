import { StyleSheet } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { space } from '@shiftworth/theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldBox, type FieldProps } from './Field';

interface Props extends FieldProps {
  /** Marks a field whose error is worded elsewhere. */
  invalid?: boolean;
  text: string;
  glyph?: Glyph;
  onPress(): void;
}

/** A field whose value is picked somewhere else. */
export function ButtonField({
  label,
  hint,
  error,
  invalid = Boolean(error),
  text,
  glyph = ChevronDown,
  onPress,
}: Props) {
  const box = useFieldBox(invalid);
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={onPress}
        style={box}
      >
        <Text style={styles.value}>{text}</Text>
        <Icon glyph={glyph} size="sm" color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.sm },
});
