/* Colours and fonts come from the variables that Calendar.tsx sets. */
div.rdp-root {
  --rdp-day-width: min(48px, calc((100vw - 32px) / 7));
  --rdp-day_button-width: min(44px, var(--rdp-day-width));
  --rdp-day_button-height: 44px;
  --rdp-outside-opacity: 1;
  --rdp-weekday-opacity: 1;
  align-self: center;
  font-size: min(1rem, 22px);
}

.rdp-root .rdp-month_caption {
  padding-left: 12px;
  font: 1.0625em var(--strong-font);
}

.rdp-root .rdp-caption_label,
.rdp-root .rdp-weekday {
  text-transform: capitalize;
}

.rdp-root .rdp-weekday,
.rdp-root .rdp-outside {
  color: var(--quiet);
  font-weight: normal;
}

.rdp-root .rdp-day {
  padding: 0;
}

.rdp-root .rdp-day_button:hover {
  background: var(--hover);
}

.rdp-root .rdp-today,
.rdp-root .rdp-selected {
  font: 1em var(--strong-font);
}

.rdp-root .rdp-selected .rdp-day_button {
  border: 0;
  background: var(--chosen);
  color: var(--on-chosen);
}
