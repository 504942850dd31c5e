import { backupFile, type Backup } from '@/lib/export/backup';
import type { Words } from '@/lib/i18n/words';
import type { OutgoingFile } from '@/lib/services';
import { changesAnything, type Merge } from '@/lib/storage/record-list';
import { tableList, tableRecordsIn } from '@/lib/storage/stored-settings';
import { tripList } from '@/lib/storage/stored-trips';
import type { Contents } from '@/lib/storage/vault';
import type { Workbench } from './app-state';

export type RestorePreview = Record<'trips' | 'tables', Merge>;

export interface BackupActions {
  makeBackup(words: Words): Promise<OutgoingFile>;
  makeRatesFile(words: Words): Promise<OutgoingFile>;
  /** What restoring would do. It is refused for the same causes as restoring. */
  previewRestore(backup: Backup): Promise<RestorePreview>;
  restore(backup: Backup): Promise<void>;
}

export function backupActions({ vault, services }: Workbench): BackupActions {
  return {
    async makeBackup(words) {
      const { trips, settings } = await vault.readWhole(['trips', 'settings']);
      return backupFile({ companyRates: tableRecordsIn(settings), trips }, services.now(), words);
    },

    async makeRatesFile(words) {
      const { settings } = await vault.readWhole(['settings']);
      return backupFile({ companyRates: tableRecordsIn(settings) }, services.now(), words);
    },

    previewRestore: async (backup) =>
      merge(await vault.rehearse((stored) => restored(stored, backup)), backup),

    restore: (backup) => vault.change((stored) => restored(stored, backup)),
  };
}

function merge(stored: Contents, backup: Backup): RestorePreview {
  return {
    trips: tripList.merge(stored.trips, backup.trips ?? []),
    tables: tableList.merge(tableRecordsIn(stored.settings), backup.companyRates),
  };
}

function restored(stored: Contents, backup: Backup): Contents {
  const { trips, tables } = merge(stored, backup);
  const settings = changesAnything(tables)
    ? { ...stored.settings, companyRates: tables.records }
    : stored.settings;
  return { trips: trips.records, settings };
}
