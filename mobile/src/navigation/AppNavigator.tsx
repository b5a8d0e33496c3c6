import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSlot } from '../hooks/useSlot';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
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
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
