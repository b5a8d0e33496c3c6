import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, radius, space } from '@shiftworth/theme';
import { Dot } from '../../ui';

export function PulsingDot({
  color,
  pulsing,
}: {
  color: string;
  pulsing: boolean;
}) {
  const moves = !useReducedMotion() && pulsing;
  const swell = useSharedValue(0);

  useEffect(() => {
    swell.set(
      moves ? withRepeat(withTiming(1, { duration: motion.pulseMs }), -1) : 0,
    );
  }, [moves, swell]);

  const halo = useAnimatedStyle(() => ({
    opacity: 0.25 * (1 - swell.get()),
    transform: [{ scale: 1 + 0.35 * swell.get() }],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: color },
          halo,
        ]}
      />
      <Dot color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radius.pill },
});
