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
    const hasPages = (): boolean => Boolean(root?.getRootState()?.index);
    if (!root || Platform.OS !== 'web' || !hasPages()) return show();

    // Done in one step, the new tab would overwrite the old in the browser's history, and Back
    // would leave the app.
    root.dispatch(StackActions.popToTop());
    // A page with unsaved changes has stayed, to ask. It needs the whole move to ask about.
    if (hasPages()) return show();
    const stopListening = root.addListener('state', () => {
      stopListening();
      queueMicrotask(show);
    });
  };
}
