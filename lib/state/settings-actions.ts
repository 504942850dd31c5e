import type { IsoDate } from '@/lib/allowance/wall-time';
import { PROVINCE_CODES } from '@/lib/rates/provinces';
import type { CompanyTable } from '@/lib/rates/rate-book';
import { reasonOf, Refusal } from '@/lib/refusal';
import type { Records } from '@/lib/storage/record-list';
import { tableList, tableRecordsIn, type Preferences } from '@/lib/storage/stored-settings';
import type { Workbench } from './app-state';

export interface SettingsActions {
  /** Also writes the preferences that are held in memory. */
  setPreferences(preferences: Partial<Preferences>): Promise<void>;
  /** While storage is unreadable, the choice holds in memory. */
  setAppearance(choice: Partial<Pick<Preferences, 'theme' | 'language'>>): Promise<void>;
  rememberKmRate(kmRateArs: number): Promise<void>;
  /** Lets the user in whatever storage does. */
  acceptDisclaimer(): Promise<void>;
  /** `opened` is the table as it was before the user edited it. */
  saveCompanyTable(table: CompanyTable, opened?: CompanyTable): Promise<void>;
  deleteCompanyTable(effectiveDate: IsoDate): Promise<void>;
}

export function settingsActions({ store, vault, services }: Workbench): SettingsActions {
  async function setPreferences(preferences: Partial<Preferences>): Promise<void> {
    const written = { ...store.getState().heldPreferences, ...preferences };
    await vault.change(({ settings }) => ({ settings: { ...settings, ...written } }));
    store.setState(({ settings }) => ({
      settings: { ...settings, ...written },
      heldPreferences: {},
    }));
  }

  function hold(preferences: Partial<Preferences>): void {
    store.setState(({ settings, heldPreferences }) => ({
      settings: { ...settings, ...preferences },
      heldPreferences: { ...heldPreferences, ...preferences },
    }));
  }

  function setOrHold(preferences: Partial<Preferences>): Promise<void> {
    return setPreferences(preferences).catch((error: unknown) => {
      if (reasonOf(error) !== 'unreadable') throw error;
      hold(preferences);
    });
  }

  function changeTables(edit: (tables: Records) => Records): Promise<void> {
    return vault.change(({ settings }) => ({
      settings: { ...settings, companyRates: edit(tableRecordsIn(settings)) },
    }));
  }

  return {
    setPreferences,
    setAppearance: setOrHold,

    async rememberKmRate(kmRateArs) {
      if (kmRateArs !== store.getState().settings.kmRateArs) await setOrHold({ kmRateArs });
    },

    acceptDisclaimer: () =>
      setPreferences({ disclaimerAccepted: true }).catch((error: unknown) => {
        hold({ disclaimerAccepted: true });
        if (reasonOf(error) !== 'unreadable') throw error;
      }),

    saveCompanyTable: (table, opened) =>
      changeTables((tables) => {
        const now = services.now();
        const stored = tableList.index(tables);
        if (table.effectiveDate !== opened?.effectiveDate && stored.has(table.effectiveDate)) {
          throw new Refusal('dateTaken');
        }
        return opened && stored.has(opened.effectiveDate)
          ? tableList.update(tables, [opened.effectiveDate], now, (current) =>
              withChanges(current, opened, table),
            )
          : [...tables, { ...table, updatedAt: now.toISOString() }];
      }),

    deleteCompanyTable: (effectiveDate) =>
      changeTables((tables) => tableList.remove(tables, [effectiveDate]).records),
  };
}

/** Applies only the amounts that the user changed, so that another tab's changes stay. */
function withChanges(
  current: CompanyTable,
  opened: CompanyTable,
  edited: CompanyTable,
): CompanyTable {
  const rates = { ...current.rates };
  for (const code of PROVINCE_CODES) {
    const amount = edited.rates[code];
    if (amount === opened.rates[code]) continue;
    if (amount) rates[code] = amount;
    else delete rates[code];
  }
  return { effectiveDate: edited.effectiveDate, rates };
}
