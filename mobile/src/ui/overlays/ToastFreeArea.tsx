import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useProvided } from '../../providers/useProvided';
import { LiftToasts } from './ToastHost';

/** Wraps a tab's tall footer, so that toasts rise above it while the tab is shown. */
export function ToastFreeArea({ children }: { children: ReactNode }) {
  const lift = useProvided(LiftToasts);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      lift(height);
      return () => lift(0);
    }, [lift, height]),
  );
  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
