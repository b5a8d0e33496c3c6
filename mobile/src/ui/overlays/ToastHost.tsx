import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@shiftworth/theme';
import { useProvided } from '../../providers/useProvided';
import type { BannerProps } from '../Banner';
import { Toast } from './Toast';

type ShowToast = (toast: BannerProps) => void;
type ShownToast = BannerProps & { id: number };

const CLEAR_OF_TAB_BAR = 88;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}

/**
 * A plain toast shows at the top, clear of the controls, and replaces the last.
 * Toasts with an action stack at the bottom, where the thumb is.
 */
export function ToastHost({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ShownToast[]>([]);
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

  return (
    <ToastContext.Provider value={show}>
      {children}
      <View style={[styles.stack, styles.untouchable, { top: top + space.sm }]}>
        {toasts.filter(({ action }) => !action).map(draw)}
      </View>
      <View style={[styles.stack, { bottom: bottom + CLEAR_OF_TAB_BAR }]}>
        {toasts.filter(({ action }) => action).map(draw)}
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
  untouchable: { pointerEvents: 'none' },
});
