import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, touch } from '@shiftworth/theme';
import { useServices } from '../providers/ServicesProvider';
import type { Feel } from '../services/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  feel?: Feel;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and a press is seen and felt. */
export function Touchable({
  onPress,
  feel = 'select',
  style,
  ...props
}: Props) {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      {...props}
      // Android enables a view again only when it is told false.
      disabled={props.disabled ?? false}
      onPress={() => {
        haptics.play(feel);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.min, minWidth: touch.min },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
