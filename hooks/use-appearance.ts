import { use } from 'react';
import { PALETTES, type Palette } from '@/constants/palette';
import { AppearanceContext, type Appearance } from '@/contexts/AppearanceContext';

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().scheme];
}
