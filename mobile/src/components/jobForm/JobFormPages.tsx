import type { ReactNode } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import type { JobForm } from '@shiftworth/records';
import type { JobFormRoutes } from './ruleGroups';
import { RulePage } from './RulePage';

const Stack = createNativeStackNavigator<JobFormRoutes>();

/** One form over several pages: `children` is the first, and each group of rules has its own. */
export function JobFormPages({
  form,
  children,
}: {
  form: UseFormReturn<JobForm>;
  children: ReactNode;
}) {
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="JobBasics">{() => children}</Stack.Screen>
        <Stack.Screen name="JobRules" component={RulePage} />
      </Stack.Navigator>
    </FormProvider>
  );
}
