import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { NavigationBar } from '@/components/ui/common/NavigationBar';
import { useAppearance } from '@/hooks/use-appearance';
import type { TabRoutes } from '../routes';
import { CalculatorScreen } from './calculator';
import { SettingsScreen } from './settings';
import { TripsScreen } from './trips';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { isDesk } = useAppearance();
  return (
    <Tabs.Navigator
      // A browser's Back retraces every step. Android's returns to the first tab, then leaves.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isDesk && <NavigationBar current={state.routeNames[state.index]} />}
    >
      <Tabs.Screen name="Calculator" component={CalculatorScreen} />
      <Tabs.Screen name="Trips" component={TripsScreen} options={{ lazy: false }} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
