import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, space, textStyles } from '@shiftworth/theme';
import { Text } from '../Text';
import { useColors } from '../useColors';
import { Field, useFieldBox, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onBlur' | 'style'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  /** Shown after the value: `h`, `GBP`. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  onChange,
  onBlur,
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(Boolean(error), focused);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={box}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {unit !== undefined && (
          <Text variant="label" color="muted">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.medium,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { maxHeight: 220, textAlignVertical: 'top' },
});
