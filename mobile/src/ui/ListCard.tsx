import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@shiftworth/theme';
import { Card } from './Card';

/** A card of `ListRow`s. */
export function ListCard({ children }: { children: ReactNode }) {
  return <Card style={styles.list}>{children}</Card>;
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: space.xs },
});
