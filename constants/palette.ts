/** Every colour in Legua. Each text colour passes WCAG AA on the page, the card and the inset fill. */

const FILLS = {
  accentFill: '#0066D6',
  dangerFill: '#CC2F26',
  /** Text and icons on a fill or a gradient. */
  onFill: '#FFFFFF',
  onFillTint: 'rgba(0, 0, 0, 0.22)',
  onToast: '#99CCFF',
};

const light = {
  ...FILLS,
  page: '#FFFFFF',
  card: '#F9F9F9',
  inset: '#F2F2F7',
  sheet: '#FFFFFF',
  toast: '#1C1C1E',
  scrim: 'rgba(0, 0, 0, 0.45)',
  divider: '#E6E6E6',
  border: '#C7C7CC',
  text: '#1C1C1E',
  secondary: '#6D6D70',
  accent: '#0066D6',
  danger: '#CC2F26',
  positive: '#1F7A35',
  warning: '#8A5A00',
  accentTint: '#EAF3FF',
  dangerTint: '#FFF0EE',
  warningTint: '#FFF8E6',
};

export type Palette = Record<keyof typeof light, string>;
export type Tone = keyof Palette;

const dark: Palette = {
  ...FILLS,
  page: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  sheet: '#1C1C1E',
  toast: '#3A3A3C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  divider: '#38383A',
  border: '#48484A',
  text: '#FFFFFF',
  secondary: '#98989F',
  accent: '#3399FF',
  danger: '#FF6961',
  positive: '#30D158',
  warning: '#FF9F0A',
  accentTint: '#0B2545',
  dangerTint: '#3A1512',
  warningTint: '#33240A',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** A trip wears its region's colours. All carry solid white text, in both schemes. */
export const REGION_GRADIENTS = {
  centro: ['#1565C0', '#0D47A1'],
  sur: ['#00695C', '#004D40'],
  noreste: ['#2E7D32', '#1B5E20'],
  metropolitana: ['#3F51B5', '#303F9F'],
  cuyo: ['#AD1457', '#880E4F'],
  noroeste: ['#BF360C', '#8D2A0A'],
} as const;

/** The same hues for dots and bars, light enough to show on a dark card. */
export const REGION_MARKS: Record<keyof typeof REGION_GRADIENTS, string> = {
  centro: '#1E7BE0',
  sur: '#00917F',
  noreste: '#3C9641',
  metropolitana: '#6474DB',
  cuyo: '#D6307A',
  noroeste: '#DE4E1F',
};
