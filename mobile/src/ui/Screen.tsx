import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, space } from '@shiftworth/theme';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useBottomInset } from './useBottomInset';
import { useColors } from './useColors';

interface Props extends Partial<TitleBarProps> {
  children: ReactNode;
  /** The main actions. They stay under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  scroll?: boolean;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  scroll = true,
  children,
}: Props) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const page = { backgroundColor: colors.page };

  return (
    <View
      style={[
        styles.fill,
        page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {title !== undefined && (
        <TitleBar title={title} onBack={onBack} actions={actions} />
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? space.lg : bottomInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - space.sm }}
          style={[page, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: gutter,
    paddingTop: space.xs,
  },
  footer: { gap: space.sm, paddingHorizontal: gutter, paddingTop: space.sm },
});
