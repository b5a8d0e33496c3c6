import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, space } from '@shiftworth/theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  /** Fields, then buttons. */
  children: ReactNode;
}

/** A question or a short form, low on the screen for the thumb. Open for as long as it is mounted. */
export function Dialog({ title, message, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <Card
          role="dialog"
          style={[
            styles.card,
            { marginTop: top + space.md, marginBottom: bottom + space.md },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: { flexShrink: 1, marginHorizontal: space.md, padding: 0 },
  content: { gap: space.md, padding: gutter },
});
