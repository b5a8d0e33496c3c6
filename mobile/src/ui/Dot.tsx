import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';

export function Dot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: space.md, height: space.md, borderRadius: radius.pill },
});
