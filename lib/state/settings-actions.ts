import type { IsoDate } from '@/lib/allowance/wall-time';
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
  /** `replacing` is the start date that the table had when it was opened. */
  saveCompanyTable(table: CompanyTable, replacing?: IsoDate): Promise<void>;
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

    saveCompanyTable: (table, replacing) =>
      changeTables((tables) => {
        const now = services.now();
        const stored = tableList.index(tables);
        if (table.effectiveDate !== replacing && stored.has(table.effectiveDate)) {
          throw new Refusal('dateTaken');
        }
        return replacing && stored.has(replacing)
          ? tableList.update(tables, [replacing], now, () => table)
          : [...tables, { ...table, updatedAt: now.toISOString() }];
      }),

    deleteCompanyTable: (effectiveDate) =>
      changeTables((tables) => tableList.remove(tables, [effectiveDate]).records),
  };
}
