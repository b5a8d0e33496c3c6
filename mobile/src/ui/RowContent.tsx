import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { Hint } from './Hint';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './useColors';
import { useLargeText } from './useLargeText';

export interface RowContentProps {
  title: string;
  detail?: string;
  glyph?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
}

/** What list, switch and choice rows share. */
export function RowContent({
  title,
  detail,
  glyph,
  leading,
  trailing,
  danger,
}: RowContentProps) {
  const colors = useColors();
  const hasRoomForGlyph = !useLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {glyph && hasRoomForGlyph && (
        <View
          style={[
            styles.badge,
            { backgroundColor: danger ? colors.dangerTint : colors.accentTint },
          ]}
        >
          <Icon glyph={glyph} size="sm" color={danger ? 'danger' : 'accent'} />
        </View>
      )}
      {leading}
      <Column gap="xxs" grow>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && <Hint>{detail}</Hint>}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: space.sm },
  badge: { padding: space.sm, borderRadius: radius.md },
});
