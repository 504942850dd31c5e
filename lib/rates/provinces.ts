import { z } from 'zod/v3';
import type { NonEmpty } from '@/lib/utils/lists';
import { fold } from '@/lib/utils/text';

/** The six regions of Decreto 214/2006, Anexo III, art. 3. */
export const REGIONS = ['noroeste', 'noreste', 'cuyo', 'centro', 'sur', 'metropolitana'] as const;
export type Region = (typeof REGIONS)[number];

interface Province {
  name: string;
  region: Region;
  /** Stands for the name where space is short. */
  shortName?: string;
  aliases?: string[];
}

const BY_CODE = {
  'AR-B': { name: 'Buenos Aires', region: 'metropolitana', aliases: ['Bs As', 'Bs. As.', 'PBA'] },
  'AR-K': { name: 'Catamarca', region: 'noroeste' },
  'AR-H': { name: 'Chaco', region: 'noreste' },
  'AR-U': { name: 'Chubut', region: 'sur' },
  'AR-C': {
    name: 'Ciudad Autónoma de Buenos Aires',
    region: 'metropolitana',
    shortName: 'CABA',
    aliases: ['CABA', 'C.A.B.A.', 'Capital Federal', 'Ciudad de Buenos Aires'],
  },
  'AR-X': { name: 'Córdoba', region: 'centro' },
  'AR-W': { name: 'Corrientes', region: 'noreste' },
  'AR-E': { name: 'Entre Ríos', region: 'noreste' },
  'AR-P': { name: 'Formosa', region: 'noreste' },
  'AR-Y': { name: 'Jujuy', region: 'noroeste' },
  'AR-L': { name: 'La Pampa', region: 'centro' },
  'AR-F': { name: 'La Rioja', region: 'noroeste' },
  'AR-M': { name: 'Mendoza', region: 'cuyo' },
  'AR-N': { name: 'Misiones', region: 'noreste' },
  'AR-Q': { name: 'Neuquén', region: 'sur' },
  'AR-R': { name: 'Río Negro', region: 'sur' },
  'AR-A': { name: 'Salta', region: 'noroeste' },
  'AR-J': { name: 'San Juan', region: 'cuyo' },
  'AR-D': { name: 'San Luis', region: 'cuyo' },
  'AR-Z': { name: 'Santa Cruz', region: 'sur' },
  'AR-S': { name: 'Santa Fe', region: 'centro' },
  'AR-G': { name: 'Santiago del Estero', region: 'centro' },
  'AR-V': { name: 'Tierra del Fuego', region: 'sur' },
  'AR-T': { name: 'Tucumán', region: 'noroeste' },
} satisfies Record<string, Province>;

/** An ISO 3166-2:AR code. */
export type ProvinceCode = keyof typeof BY_CODE;

/** Names stand apart from the rate table, so that saved trips read well even if it is broken. */
export const PROVINCES: Record<ProvinceCode, Province> = BY_CODE;

/** In alphabetical order of name. */
export const PROVINCE_CODES = Object.keys(PROVINCES) as NonEmpty<ProvinceCode>;

export const provinceCodeSchema = z.enum(PROVINCE_CODES);

export function shortNameOf(code: ProvinceCode): string {
  return PROVINCES[code].shortName ?? PROVINCES[code].name;
}

export function provincesOf(region: Region): ProvinceCode[] {
  return PROVINCE_CODES.filter((code) => PROVINCES[code].region === region);
}

/** Provinces with a name or alias that contains the query. Those that start with it come first. */
export function searchProvinces(query: string): ProvinceCode[] {
  const wanted = fold(query);
  const leading: ProvinceCode[] = [];
  const others: ProvinceCode[] = [];
  for (const code of PROVINCE_CODES) {
    const { name, aliases = [] } = PROVINCES[code];
    const names = [name, ...aliases].map(fold);
    if (names.some((known) => known.startsWith(wanted))) leading.push(code);
    else if (names.some((known) => known.includes(wanted))) others.push(code);
  }
  return [...leading, ...others];
}
