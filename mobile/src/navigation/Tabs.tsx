import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useSignInPrompt } from '../hooks/background/useSignInPrompt';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { Icon, type Glyph } from '../ui';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function drawTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

function tab(title: string, glyph: Glyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function Tabs() {
  const { t } = useTranslation();
  useSignInPrompt();
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={tab(t('today.title'), Timer)}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={tab(t('history.title'), CalendarDays)}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={tab(t('stats.title'), ChartColumn)}
      />
      <Tab.Screen
        name="Diary"
        component={DiaryScreen}
        options={tab(t('diary.title'), NotebookPen)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), Settings)}
      />
    </Tab.Navigator>
  );
}
