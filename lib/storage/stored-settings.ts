import { z } from 'zod/v3';
import { DAY_RULES, distanceSchema } from '@/lib/allowance/terms';
import { instantSchema } from '@/lib/allowance/wall-time';
import { LANGUAGES } from '@/lib/i18n/catalogue';
import { companyTableSchema, type CompanyTable } from '@/lib/rates/rate-book';
import { memoise } from '@/lib/utils/memoise';
import { RecordList, type Records } from './record-list';

export const THEMES = ['system', 'light', 'dark'] as const;

/** The settings as they are stored, unknown and invalid fields included. */
export type SettingsRecord = Record<string, unknown>;

export const tableList = new RecordList<CompanyTable>({
  schema: companyTableSchema,
  knownFields: Object.keys(companyTableSchema.shape),
  keyOf: (table) => table.effectiveDate,
});

/** Each field falls back on its own, so one bad setting spoils no other. */
const preferencesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  language: z.enum(LANGUAGES).catch('es'),
  partialRule: z.enum(DAY_RULES).catch('standard'),
  disclaimerAccepted: z.boolean().catch(false),
  kmRateArs: distanceSchema.shape.rateArs.optional().catch(undefined),
  /** Tables whose age the user asked not to hear about again. */
  dismissedTables: z.array(z.string()).catch([]),
  lastBackupAt: instantSchema.optional().catch(undefined),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface Settings extends Preferences {
  /** Latest start date first. */
  companyRates: readonly CompanyTable[];
}

export const settingsIn = memoise((record: SettingsRecord): Settings => ({
  ...preferencesSchema.parse(record),
  companyRates: [...tableList.index(tableRecordsIn(record)).values()].sort((a, b) =>
    a.effectiveDate < b.effectiveDate ? 1 : -1,
  ),
}));

/** Anything but a list counts as one invalid table, so that adding a table does not erase it. */
export function tableRecordsIn({ companyRates }: SettingsRecord): Records {
  return [companyRates ?? []].flat();
}
