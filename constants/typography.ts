import { Platform, type TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

interface TypeStyle {
  style: TextStyle;
  /** How far the user's text size may enlarge it. What is already large grows less. */
  maxScale: number;
}

function typeStyle(size: number, line: number, font: keyof typeof FONTS, maxScale = 2): TypeStyle {
  if (Platform.OS !== 'web') {
    return { maxScale, style: { fontFamily: FONTS[font], fontSize: size, lineHeight: line } };
  }

  // A browser's text size setting reaches lengths in rem only. React Native's types know no CSS.
  const scalable = (points: number): number =>
    `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
  const fontFamily = `${FONTS[font]}, sans-serif`;
  return { maxScale, style: { fontFamily, fontSize: scalable(size), lineHeight: scalable(line) } };
}

export const TYPE = {
  amount: typeStyle(36, 44, 'bold', 1.1),
  pageTitle: typeStyle(34, 41, 'bold', 1.1),
  headline: typeStyle(28, 34, 'bold', 1.1),
  section: typeStyle(22, 28, 'semibold', 1.6),
  cardTitle: typeStyle(20, 26, 'semibold', 1.5),
  body: typeStyle(17, 23, 'regular'),
  strong: typeStyle(17, 23, 'semibold'),
  supporting: typeStyle(15, 21, 'regular'),
  label: typeStyle(15, 21, 'semibold'),
  caption: typeStyle(13, 18, 'regular'),
  tab: typeStyle(13, 18, 'semibold', 1.25),
};

export type TypeVariant = keyof typeof TYPE;
