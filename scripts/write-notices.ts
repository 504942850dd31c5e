/** Lists the licence of every package whose code is in a bundle, going by the bundles' source maps. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy, unique } from '@/lib/utils/lists';
import { expo } from './support/expo';

const BUNDLES = 'build/notices';
const OUTPUT = 'public/third-party-notices.txt';

interface Notice {
  title: string;
  text: string;
}

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

function bundledPackages(): string[] {
  const sources = readdirSync(BUNDLES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(read(BUNDLES, file)).sources);
  const folderOf = (source: string): string[] =>
    /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.slice(1) ?? [];
  return unique(sources.flatMap(folderOf)).sort();
}

function noticeOf(folder: string): Notice {
  const { name, license } = JSON.parse(read(folder, 'package.json'));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  const text = file
    ? read(folder, file)
    : `Published under the ${license} licence, with no licence file.`;
  return { title: `${name} (${license})`, text: text.replaceAll('\r', '').trim() };
}

expo(['export', '--source-maps', '--output-dir', BUNDLES]);

const font: Notice = {
  title: 'Inter (OFL-1.1), Latin subset',
  text: read('assets/fonts/OFL.txt').trim(),
};
const sections = groupBy([font, ...bundledPackages().map(noticeOf)], (notice) => notice.text).map(
  ([text, notices]) => `${unique(notices.map((notice) => notice.title)).join('\n')}\n\n${text}`,
);
const heading = 'Legua includes the following third-party software.';
writeFileSync(OUTPUT, `${[heading, ...sections].join(`\n\n${'-'.repeat(80)}\n\n`)}\n`);
console.log(`Wrote ${OUTPUT}`);
