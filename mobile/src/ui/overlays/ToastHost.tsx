import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layer, space } from '@shiftworth/theme';
import { useProvided } from '../../providers/useProvided';
import type { BannerProps } from '../Banner';
import { Toast } from './Toast';

type ShowToast = (toast: BannerProps) => void;
type ShownToast = BannerProps & { id: number };

const CLEAR_OF_TITLE_BAR = 60;
const CLEAR_OF_TAB_BAR = 88;
/** A floating button or a strip of chips, which sits on the tab bar. */
const ONE_ROW_OF_CONTROLS = 56;
const MOST_STACKED = 2;

export const LiftToasts = createContext<((height: number) => void) | null>(
  null,
);

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}

/**
 * A plain toast shows under the title, lets taps through, and replaces the last.
 * Toasts with an action stack near the thumb: above a screen's main controls, and
 * behind sheets and dialogs. Older ones wait out their time hidden.
 */
export function ToastHost({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ShownToast[]>([]);
  const [footerHeight, setFooterHeight] = useState(0);
  const lastId = useRef(0);

  const show = useCallback<ShowToast>(toast => {
    const id = ++lastId.current;
    setToasts(shown => [
      ...shown.filter(({ action }) => action),
      { ...toast, id },
    ]);
  }, []);

  function draw({ id, ...toast }: ShownToast) {
    const remove = () =>
      setToasts(shown => shown.filter(other => other.id !== id));
    return <Toast key={id} {...toast} onDone={remove} />;
  }

  const offers = toasts.filter(({ action }) => action);
  const clearance =
    CLEAR_OF_TAB_BAR + Math.max(ONE_ROW_OF_CONTROLS, footerHeight) + space.sm;
  return (
    <ToastContext.Provider value={show}>
      <LiftToasts.Provider value={setFooterHeight}>
        {children}
      </LiftToasts.Provider>
      <View
        style={[styles.stack, styles.plain, { top: top + CLEAR_OF_TITLE_BAR }]}
      >
        {toasts.filter(({ action }) => !action).map(draw)}
      </View>
      <View style={[styles.stack, { bottom: bottom + clearance }]}>
        {offers.map((offer, index) => (
          <View
            key={offer.id}
            style={index < offers.length - MOST_STACKED && styles.hidden}
          >
            {draw(offer)}
          </View>
        ))}
      </View>
    </ToastContext.Provider>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  plain: { zIndex: layer.toast, pointerEvents: 'none' },
  hidden: { display: 'none' },
});
