/** A 4-point grid: `md` between cards, `lg` for gutters and padding, `xl` between sections. */
export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 12, feature: 16, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

export const WIDTH = {
  /** Below this, a phone counts as narrow. */
  phone: 390,
  /** From here on, the tabs become a sidebar and pages use two columns. */
  desk: 900,
  sidebar: 232,
  sheet: 480,
  column: 680,
  twoColumns: 1120,
} as const;
