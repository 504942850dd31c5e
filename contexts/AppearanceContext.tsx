import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import type { Scheme } from '@/constants/palette';
import { WIDTH } from '@/constants/spacing';
import type { Language } from '@/lib/i18n/catalogue';
import type { Preferences } from '@/lib/storage/stored-settings';
import { dressPlatform, textScale } from './platform-look';

interface Props {
  theme: Preferences['theme'];
  language: Language;
  children: ReactNode;
}

export interface Appearance {
  scheme: Scheme;
  isDesk: boolean;
  isNarrow: boolean;
  /** With enlarged text, things that stood side by side go one under another. */
  hasLargeText: boolean;
  reducesMotion: boolean;
}

const LARGE_TEXT_SCALE = 1.3;

export const AppearanceContext = createContext<Appearance>({
  scheme: 'light',
  isDesk: false,
  isNarrow: false,
  hasLargeText: false,
  reducesMotion: false,
});

export function AppearanceProvider({ theme, language, children }: Props): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;
  const { width, fontScale } = useWindowDimensions();
  const isDesk = width >= WIDTH.desk;
  const isNarrow = width < WIDTH.phone;
  const hasLargeText = textScale(fontScale) >= LARGE_TEXT_SCALE;
  const [reducesMotion, setReducesMotion] = useState(false);

  useEffect(() => dressPlatform({ theme, scheme, language }), [theme, scheme, language]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducesMotion);
    return () => listener.remove();
  }, []);

  const appearance = useMemo<Appearance>(
    () => ({ scheme, isDesk, isNarrow, hasLargeText, reducesMotion }),
    [scheme, isDesk, isNarrow, hasLargeText, reducesMotion],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
