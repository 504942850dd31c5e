import { PALETTES } from '@/constants/palette';
import { A4 } from '@/constants/paper';

const { text, secondary, accent, divider } = PALETTES.light;

export const PRINT_STYLES = `
  @page {
    size: A4;
    margin: ${A4.margin}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }
  }
  body { margin: 0; color: ${text}; font: 9.5pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 8pt; border-bottom: 2pt solid ${accent}; }
  h1 { margin: 0; font-size: 19pt; }
  p { margin: 0; }
  .brand { color: ${accent}; font-weight: bold; }
  .quiet { color: ${secondary}; font-size: 8pt; }
  .subject { margin-top: 6pt; }
  .remark { margin-top: 12pt; font-weight: bold; }

  table { width: 100%; margin-top: 12pt; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; break-after: avoid; }
  tr, .short, .facts, .closing { break-inside: avoid; }
  th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: baseline; }
  .entries th { border-bottom: 1pt solid ${text}; font-size: 11pt; }
  .entries td { border-bottom: 0.5pt solid ${divider}; }
  .amount { padding-right: 0; text-align: right; white-space: nowrap; }
  .strong { font-weight: bold; }
  .facts th { width: 28%; padding: 1.5pt 0; color: ${secondary}; font-weight: normal; }
  .facts td { padding: 1.5pt 0; }

  .signatures { display: flex; margin: 44pt 0 12pt; }
  .signatures div { flex: 1; padding-top: 4pt; border-top: 0.75pt solid ${text}; }
  .signatures div + div { margin-left: 40pt; }
`;
