import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Today: undefined;
};

export type AppRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
