import { NavigationBar as AndroidButtons } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Deferred } from '@/components/design/Deferred';
import { ConfirmHost } from '@/components/ui/common/ConfirmHost';
import { CrashGuard } from '@/components/ui/common/CrashGuard';
import { ToastHost } from '@/components/ui/common/ToastHost';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { AppStoreProvider } from '@/contexts/AppStoreContext';
import { useAppState } from '@/hooks/use-app-state';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { useLaunch } from '@/hooks/use-launch';
import type { Services } from '@/lib/services';
import { DisclaimerScreen } from './disclaimer';
import { RootNavigator } from './root-navigator';

/** The root component. Everything that touches the device comes in through `services`. */
export function LeguaApp({ services }: { services: Services }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppStoreProvider services={services}>
        <Launch />
      </AppStoreProvider>
    </SafeAreaProvider>
  );
}

function Launch(): ReactNode {
  const theme = useAppState((state) => state.settings.theme);
  const language = useAppState((state) => state.settings.language);
  if (!useLaunch()) return null;

  return (
    <AppearanceProvider theme={theme} language={language}>
      <Shell />
    </AppearanceProvider>
  );
}

function Shell(): ReactNode {
  const hasAccepted = useAppState((state) => state.settings.disclaimerAccepted);
  const systemIcons = useAppearance().scheme === 'dark' ? 'light' : 'dark';
  const { page } = usePalette();
  const { left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.shell, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style={systemIcons} />
      <AndroidButtons style={systemIcons} />
      <CrashGuard>
        <ConfirmHost>{hasAccepted ? <RootNavigator /> : <DisclaimerScreen />}</ConfirmHost>
        <Deferred>
          <ToastHost />
        </Deferred>
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, overflow: 'hidden' },
});
