import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { Tone } from '@/constants/palette';
import { TYPE, type TypeVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/use-appearance';
import { tokenStyle } from './token-style';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  heading,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[styles[variant], tokenStyle('color', color), tokenStyle('textAlign', align), style]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, { style }]) => [
      variant,
      { ...style, flexShrink: 1, minWidth: 0, maxWidth: '100%' } satisfies TextStyle,
    ]),
  ),
);
