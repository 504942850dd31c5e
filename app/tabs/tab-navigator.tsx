import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { NavigationBar } from '@/components/ui/common/NavigationBar';
import { useAppearance } from '@/hooks/use-appearance';
import { LaterScreen } from '../later';
import type { TabRoutes } from '../routes';
import { CalculatorScreen } from './calculator';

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
      <Tabs.Screen name="Trips" component={LaterScreen} options={{ lazy: false }} />
      <Tabs.Screen name="Settings" component={LaterScreen} />
    </Tabs.Navigator>
  );
}
