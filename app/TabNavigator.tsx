import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DirectionScreen } from '@/features/direction';
import { LogScreen } from '@/features/log';
import { NotesScreen } from '@/features/notes';
import { TodayScreen } from '@/features/planner';
import { RunListScreen } from '@/features/runs';
import type { TabRoutes } from '@/shared/types/navigation';

import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenBoundary hasBackButton={false}>{children}</ScreenBoundary>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Run" getComponent={() => RunListScreen} />
      <Tabs.Screen name="Log" getComponent={() => LogScreen} />
      <Tabs.Screen name="Direction" getComponent={() => DirectionScreen} />
      <Tabs.Screen name="Notes" getComponent={() => NotesScreen} />
    </Tabs.Navigator>
  );
}
