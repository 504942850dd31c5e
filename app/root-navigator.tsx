import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Route,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationBar } from '@/components/ui/common/NavigationBar';
import { ConfirmContext } from '@/contexts/ConfirmContext';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { LaterScreen } from './later';
import { linking } from './linking';
import { PAGE_PATHS, type PageRoutes, type RootRoutes } from './routes';
import { TabNavigator } from './tabs/tab-navigator';

const Stack = createNativeStackNavigator<RootRoutes>();
const PAGES = Object.keys(PAGE_PATHS) as (keyof PageRoutes)[];

export function RootNavigator(): ReactNode {
  const { scheme, isDesk, reducesMotion } = useAppearance();
  const { page } = usePalette();
  // A browser's Back changes the page under an open question.
  const { withdraw } = use(ConfirmContext);
  const theme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: page, card: page },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={withdraw}
    >
      <Stack.Navigator
        layout={({ state, children }) => (
          <WithSidebar tabs={state.routes[0]}>{children}</WithSidebar>
        )}
        screenOptions={{
          headerShown: false,
          animation: reducesMotion || isDesk ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PAGES.map((name) => (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** At a desk the tabs stand beside every page, pushed ones included. */
function WithSidebar({ tabs, children }: { tabs?: Route<string>; children: ReactNode }): ReactNode {
  const { isDesk } = useAppearance();
  const current = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Calculator';
  return (
    <View style={styles.desk}>
      {isDesk && <NavigationBar current={current} />}
      <View style={styles.pages}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  pages: { flex: 1 },
});
