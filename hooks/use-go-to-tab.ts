import { useNavigation } from '@react-navigation/native';
import type { Catalogue } from '@/lib/i18n/catalogue';

export type TabName = keyof Catalogue['tabs'];

/** Closes any pushed pages and shows a tab. */
export function useGoToTab(): (tab: TabName) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
