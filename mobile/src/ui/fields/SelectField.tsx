import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { fonts, textStyles, touch } from '@shiftworth/theme';
import { useAppState } from '../../hooks/useAppState';
import type { Option } from '../Segments';
import { useColors } from '../useColors';
import { ButtonField } from './ButtonField';
import { Field, useFieldBox, type FieldProps } from './Field';

interface Props<T> extends FieldProps {
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** The system's picker: a wheel that unfolds on iOS, a drop-down elsewhere. */
export function SelectField<T extends string | number>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Props<T>) {
  const colors = useColors();
  const box = useFieldBox(Boolean(error));
  const [unfolded, setUnfolded] = useState(false);
  const isAway = useAppState() === 'background';
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      // Android's drop-down is a window of its own, which would stay above the lock.
      key={String(isAway)}
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      dropdownIconColor={colors.muted}
      itemStyle={[styles.wheelItem, { color: colors.text }]}
      style={
        !isWheel && [
          styles.dropDown,
          { color: colors.text, backgroundColor: colors.surface },
        ]
      }
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <View>
        <ButtonField
          label={label}
          hint={hint}
          error={error}
          text={options.find(option => option.value === value)?.label ?? ''}
          onPress={() => setUnfolded(!unfolded)}
        />
        {unfolded && picker}
      </View>
    );
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={box}>{picker}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: fonts.medium },
  dropDown: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.field,
    borderWidth: 0,
    fontFamily: fonts.medium,
    fontSize: textStyles.body.fontSize,
  },
});
