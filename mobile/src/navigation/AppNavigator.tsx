import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsSetUp } from '../hooks/useSettings';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DeleteAccountScreen } from '../screens/deleteAccount/DeleteAccountScreen';
import { DiaryEditorScreen } from '../screens/diaryEditor/DiaryEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { JobEditorScreen } from '../screens/jobEditor/JobEditorScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LayRotationScreen } from '../screens/layRotation/LayRotationScreen';
import { LockSettingsScreen } from '../screens/lockSettings/LockSettingsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PayslipScreen } from '../screens/payslip/PayslipScreen';
import { PayslipsScreen } from '../screens/payslips/PayslipsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PdfPreviewScreen } from '../screens/pdfPreview/PdfPreviewScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { RotaScreen } from '../screens/rota/RotaScreen';
import { RotationEditorScreen } from '../screens/rotationEditor/RotationEditorScreen';
import { ShiftEditorScreen } from '../screens/shiftEditor/ShiftEditorScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SimulatorScreen } from '../screens/simulator/SimulatorScreen';
import { TemplateEditorScreen } from '../screens/templateEditor/TemplateEditorScreen';
import { useColors } from '../ui';
import type { AppRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  const colors = useColors();
  const isSetUp = useIsSetUp();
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
            <Stack.Screen name="Simulator" component={SimulatorScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Community" component={CommunityScreen} />
            <Stack.Screen name="Payslips" component={PayslipsScreen} />
            <Stack.Screen name="Payslip" component={PayslipScreen} />
            <Stack.Screen name="Rota" component={RotaScreen} />
            <Stack.Screen
              name="TemplateEditor"
              component={TemplateEditorScreen}
            />
            <Stack.Screen
              name="RotationEditor"
              component={RotationEditorScreen}
            />
            <Stack.Screen name="LayRotation" component={LayRotationScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* Onboarding can reach these too. The key closes them once it is done. */}
        <Stack.Group navigationKey={String(isSetUp)}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
