import type { Palette } from '@/constants/palette';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { FONTS } from '@/constants/typography';

/** Stands in for DayPicker's own style sheet, which as a CSS import would be loaded at start-up. */
export function calendarStyles({
  text,
  secondary,
  accent,
  accentFill,
  onFill,
  inset,
}: Palette): string {
  return `
    .rdp-root { position: relative; color: ${text}; font: min(1rem, 22px) ${FONTS.regular}; }
    .rdp-root button {
      display: grid; place-items: center; width: ${TOUCH_TARGET}px; max-width: 100%; height: ${TOUCH_TARGET}px;
      margin: auto; padding: 0; border: 0; border-radius: 50%;
      background: none; color: inherit; font: inherit; cursor: pointer;
    }
    .rdp-root button:hover { background: ${inset}; }
    .rdp-nav { position: absolute; top: 0; right: 0; display: flex; }
    .rdp-chevron { fill: ${accent}; width: 18px; }
    .rdp-month_caption { padding-left: ${SPACE.md}px; line-height: ${TOUCH_TARGET}px; }
    .rdp-month_caption, .rdp-weekday { text-transform: capitalize; }
    .rdp-month_caption, .rdp-today, .rdp-selected { font-family: ${FONTS.semibold}; }
    .rdp-month_grid { width: 100%; border-collapse: collapse; table-layout: fixed; }
    .rdp-weekday { padding: ${SPACE.sm}px 0; font-size: 0.8125em; font-weight: normal; }
    .rdp-weekday, .rdp-outside { color: ${secondary}; }
    .rdp-day { padding: 0; }
    .rdp-today { color: ${accent}; }
    .rdp-root .rdp-selected .rdp-day_button { background: ${accentFill}; color: ${onFill}; }
  `;
}
