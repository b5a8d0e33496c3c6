import './i18n';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStrayFileSweep } from './hooks/background/useStrayFileSweep';
import { useSettings } from './hooks/useSettings';
import { AppNavigator } from './navigation/AppNavigator';
import { BackgroundWork } from './providers/BackgroundWork';
import { BackupProvider } from './providers/BackupProvider';
import { FormatProvider } from './providers/FormatProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { UnsavedInputProvider } from './providers/UnsavedInputProvider';
import { LaunchGate } from './screens/launch/LaunchGate';
import { LockGate } from './screens/lock/LockGate';
import type { Services } from './services';
import { ConfirmHost, OverlayHost, ToastHost } from './ui';

export function App({ services }: { services: Services }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <LaunchGate>
              <LaunchedApp />
            </LaunchGate>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Sheets, dialogs and toasts are inside the lock, so that it covers them. */
function LaunchedApp() {
  const { currency } = useSettings();
  useStrayFileSweep();
  return (
    <FormatProvider currency={currency}>
      <UnsavedInputProvider>
        <BackupProvider>
          <LockGate>
            <ToastHost>
              <OverlayHost>
                <ConfirmHost>
                  <AppNavigator />
                  <BackgroundWork />
                </ConfirmHost>
              </OverlayHost>
            </ToastHost>
          </LockGate>
        </BackupProvider>
      </UnsavedInputProvider>
    </FormatProvider>
  );
}
