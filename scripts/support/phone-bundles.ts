import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumOf } from '@/lib/utils/lists';
import { expo } from './expo';

const OUTPUT = 'build/phones';

/** Exports the Hermes bytecode for both phones, and gives each one's size in bytes. */
export function buildPhones(): Record<'android' | 'ios', number> {
  expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', OUTPUT]);
  return { android: bytecodeSize('android'), ios: bytecodeSize('ios') };
}

function bytecodeSize(platform: string): number {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  return sumOf(readdirSync(folder), (file) => statSync(path.join(folder, file)).size);
}
