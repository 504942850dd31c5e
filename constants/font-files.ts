import { FONTS } from './typography';

/** Inter, cut down to the Latin alphabets. public/fonts/ has the same faces for the browser. */
export const FONT_FILES: Record<string, number> = {
  [FONTS.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONTS.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONTS.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};
