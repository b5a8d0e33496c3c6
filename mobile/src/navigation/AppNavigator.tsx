import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSlot } from '../hooks/useSlot';
import { DiaryEditorScreen } from '../screens/diaryEditor/DiaryEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { JobEditorScreen } from '../screens/jobEditor/JobEditorScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LockSettingsScreen } from '../screens/lockSettings/LockSettingsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PdfPreviewScreen } from '../screens/pdfPreview/PdfPreviewScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ShiftEditorScreen } from '../screens/shiftEditor/ShiftEditorScreen';
import { SimulatorScreen } from '../screens/simulator/SimulatorScreen';
import { settingsSlot } from '../store/slots';
import { useColors } from '../ui';
import type { AppRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  const colors = useColors();
  const isSetUp = useSlot(settingsSlot) !== null;
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSetUp ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
            <Stack.Screen name="Jobs" component={JobsScreen} />
            <Stack.Screen name="JobEditor" component={JobEditorScreen} />
            <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Simulator" component={SimulatorScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
