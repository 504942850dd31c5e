/** Rewrites the bundled rate table from six regional amounts. See docs/rates.md. */
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readNumber } from '@/lib/input/typed-number';
import { REGIONS, type Region } from '@/lib/rates/provinces';
import { ratesFromRegions, rateTableSchema } from '@/lib/rates/rate-table';

const TABLE_FILE = 'lib/rates/bundled-table.json';
const OPTIONS = ['table', 'date', 'reference', 'reference-en', ...REGIONS];

const { values } = parseArgs({
  options: Object.fromEntries(OPTIONS.map((name) => [name, { type: 'string' as const }])),
});

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function option(name: string): string {
  return values[name] ?? stop(`--${name} is missing. See docs/rates.md.`);
}

function amountOf(region: Region): number {
  const { value, problem } = readNumber(option(region), 'pesos');
  return value ?? stop(`--${region} must be whole pesos, such as 40000 (${problem}).`);
}

const amounts = Object.fromEntries(REGIONS.map((region) => [region, amountOf(region)]));
const { data: table, error } = rateTableSchema.safeParse({
  version: option('table'),
  effectiveDate: option('date'),
  sourceReference: option('reference'),
  sourceReferenceEn: values['reference-en'],
  currency: 'ARS',
  rates: ratesFromRegions(amounts as Record<Region, number>),
});
if (error)
  stop(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));

writeFileSync(TABLE_FILE, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote table ${table.version} to ${TABLE_FILE}`);
