import { StyleSheet, Switch, View } from 'react-native';
import { palettes } from '@shiftworth/theme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface Props extends Pick<RowContentProps, 'title' | 'detail' | 'glyph'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  title,
  detail,
  glyph,
  value,
  onChange,
  disabled,
}: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent
        title={title}
        detail={detail}
        glyph={glyph}
        trailing={
          <View aria-hidden style={styles.picture}>
            <Switch
              value={value}
              thumbColor={palettes.light.surface}
              trackColor={{ false: colors.outline, true: colors.accent }}
              ios_backgroundColor={colors.outline}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
