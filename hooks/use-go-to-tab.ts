import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import { Platform } from 'react-native';
import type { Catalogue } from '@/lib/i18n/catalogue';

export type TabName = keyof Catalogue['tabs'];

/** Closes any pushed pages and shows a tab. */
export function useGoToTab(): (tab: TabName) => void {
  const root = use(NavigationContainerRefContext);

  return (tab) => {
    const show = (): void => root?.navigate('Tabs', { screen: tab }, { pop: true });
    if (Platform.OS !== 'web' || !root?.getRootState()?.index) return show();

    // Done in one step, the new tab would overwrite the old in the browser's history, and Back
    // would leave the app.
    const stopListening = root.addListener('state', () => {
      stopListening();
      queueMicrotask(show);
    });
    root.dispatch(StackActions.popToTop());
  };
}
