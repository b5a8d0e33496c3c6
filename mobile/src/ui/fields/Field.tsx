import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, touch } from '@shiftworth/theme';
import { Hint } from '../Hint';
import { Column } from '../layout';
import { Text } from '../Text';
import { useColors } from '../useColors';
import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && <ErrorText text={error} />}
      {error === undefined && hint !== undefined && <Hint>{hint}</Hint>}
    </Column>
  );
}

/** The style of the box round a field's value. */
export function useFieldBox(invalid: boolean, focused = false) {
  const colors = useColors();
  const edge = focused ? colors.accent : colors.outline;
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: invalid ? colors.danger : edge,
    },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.field,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
