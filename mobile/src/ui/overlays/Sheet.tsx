import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, radius, space } from '@shiftworth/theme';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../useColors';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet of choices, open for as long as it is mounted. Typing belongs
 * in a `Dialog`: the keyboard library hides keyboard events from sheets.
 */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={top + space.xl}
        backgroundComponent={Ground}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + space.lg },
          ]}
        >
          <Row spread>
            <Text role="heading" variant="figure">
              {title}
            </Text>
            <IconButton glyph={X} label={t('ui.close')} onPress={onClose} />
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own ground and handle are stops for a screen reader that do nothing.

function Ground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View style={[style, styles.ground, { backgroundColor: colors.surface }]} />
  );
}

function Handle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.card, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: space.xxl,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.pill,
  },
  content: { gap: space.md, paddingHorizontal: gutter },
});
