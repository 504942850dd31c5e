/** The parts that both printed documents are made of. */
import { inArgentina } from '@/lib/allowance/wall-time';
import { formatDate, formatPesos } from '@/lib/i18n/format';
import type { Entry, Fact } from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { PrintablePage } from '@/lib/services';
import { html, Markup } from './markup';
import { PRINT_STYLES } from './styles';

/** A table up to this long is kept on one page. A longer one repeats its heading on each. */
const SHORT_TABLE = 12;

interface Sheet {
  name: string;
  heading: string;
  /** Says above the signatures what is being signed. */
  subject: string;
  body: Markup;
  /** Stays on one page with the signatures, so that nobody signs a blank sheet. */
  closing: Markup;
  /** Who signs beside the approver. */
  signer: string;
}

export function printablePage(sheet: Sheet, now: Date, { t, language }: Words): PrintablePage {
  const signature = (role: string): Markup =>
    html`<div>
      <p>${role}</p>
      <p class="quiet">${t('document.signature')}</p>
    </div>`;

  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${sheet.name}</title>
        ${new Markup(`<style>${PRINT_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <div>
            <p class="brand">Legua</p>
            <h1>${sheet.heading}</h1>
          </div>
          <p class="quiet">${t('document.issued', { date: formatDate(inArgentina(now)) })}</p>
        </header>
        ${sheet.body}
        <div class="closing">
          ${sheet.closing}
          <p class="quiet subject">${sheet.subject}</p>
          <div class="signatures">${[sheet.signer, t('document.approver')].map(signature)}</div>
          <p class="quiet">${t('disclaimer.footnote')}</p>
        </div>
      </body>
    </html>`;
  return { name: sheet.name, html: page.source };
}

export function factTable(facts: Fact[]): Markup {
  const row = ({ name, values }: Fact): Markup =>
    html`<tr>
      <th>${name}</th>
      <td>${values.map((value) => html`<p>${value}</p>`)}</td>
    </tr>`;
  return html`<table class="facts">
    ${facts.map(row)}
  </table>`;
}

/** The entry titled `stressed` is set in bold. No entries, no table. */
export function entryTable(heading: string, entries: Entry[], stressed?: string): Markup {
  if (entries.length === 0) return html``;

  const row = ({ title, note, amountArs }: Entry): Markup =>
    html`<tr class="${title === stressed && 'strong'}">
      <td>${title}</td>
      <td class="quiet">${note}</td>
      <td class="amount">${formatPesos(amountArs)}</td>
    </tr>`;

  return html`<table class="entries ${entries.length <= SHORT_TABLE && 'short'}">
    <colgroup>
      <col style="width: 28%" />
      <col />
      <col style="width: 15%" />
    </colgroup>
    <thead>
      <tr>
        <th colspan="3">${heading}</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map(row)}
    </tbody>
  </table>`;
}
