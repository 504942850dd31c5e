import { useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';

/** True once text can be drawn: in Inter or, should that fail to load, in the system's font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
