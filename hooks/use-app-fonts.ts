import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/typography';

const FONT_FILES: Record<string, number> = {
  [FONTS.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONTS.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONTS.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};

/** True once text can be drawn: in Inter or, should that fail to load, in the system's font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
