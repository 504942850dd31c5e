import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAppFonts } from './use-app-fonts';
import { useActions, useAppState } from './use-app-state';

/** True once the first screen can be drawn. It needs no trips, so they load after it is up. */
export function useLaunch(): boolean {
  const hasSettings = useAppState((state) => state.settingsCondition !== 'loading');
  const { loadTrips } = useActions();
  const isReady = useAppFonts() && hasSettings;

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplash();
    const frame = requestAnimationFrame(() => setTimeout(loadTrips));
    return () => cancelAnimationFrame(frame);
  }, [isReady, loadTrips]);

  return isReady;
}
