import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal, PortalProvider } from '@gorhom/portal';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layer, motion } from '@shiftworth/theme';
import { useProvided } from '../../providers/useProvided';
import { useAndroidBack } from '../useAndroidBack';
import { useColors } from '../useColors';

const SetOpenCount = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/**
 * Sheets and dialogs are drawn here rather than in native modals, which would
 * float above anything that has to cover the whole app.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCount.Provider value={setOpenCount}>
      <PortalProvider>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenCount.Provider>
  );
}

interface Props {
  onClose(): void;
  /** Drawn at the host, so out of reach of the screen's navigation and form contexts. */
  children: ReactNode;
}

/** Dims the app and hides it from screen readers. A tap outside or Android's back closes it. */
export function Overlay({ onClose, children }: Props) {
  const colors = useColors();
  const setOpenCount = useProvided(SetOpenCount);
  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [setOpenCount]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(motion.fadeMs)}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          styles.raised,
          { backgroundColor: colors.scrim },
        ]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  raised: { zIndex: layer.overlay },
});
