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
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { AboutScreen } from './settings/about';
import { CompanyRatesScreen } from './settings/company-rates';
import { DayRuleScreen } from './settings/day-rule';
import { LanguageScreen } from './settings/language';
import { RateTableScreen } from './settings/rate-table';
import { ThemeScreen } from './settings/theme';
import { TabNavigator } from './tabs/tab-navigator';
import { CompareScreen } from './trip/compare';
import { TripDetailScreen } from './trip/detail';
import { ReportScreen } from './trip/report';
import { ResultScreen } from './trip/result';

const Stack = createNativeStackNavigator<RootRoutes>();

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

  // With inline requires, `getComponent` leaves a page's code unread until the page is opened.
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
        <Stack.Screen name="Result" getComponent={() => ResultScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
        <Stack.Screen name="Report" getComponent={() => ReportScreen} />
        <Stack.Screen name="Theme" getComponent={() => ThemeScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Screen name="DayRule" getComponent={() => DayRuleScreen} />
        <Stack.Screen name="CompanyRates" getComponent={() => CompanyRatesScreen} />
        <Stack.Screen name="RateTable" getComponent={() => RateTableScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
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
