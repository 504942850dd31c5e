import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type Scheme } from '@/constants/palette';
import type { Preferences } from '@/lib/storage/stored-settings';

export type Look = Pick<Preferences, 'theme' | 'language'> & { scheme: Scheme };

/** Makes what the system draws, such as date pickers and the keyboard, follow the chosen theme. */
export function dressPlatform({ theme, scheme }: Look): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}

export function textScale(fontScale: number): number {
  return fontScale;
}
