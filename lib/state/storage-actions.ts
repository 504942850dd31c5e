import { fileName } from '@/lib/export/file-name';
import type { Words } from '@/lib/i18n/words';
import type { OutgoingFile } from '@/lib/services';
import type { Workbench } from './app-state';
import type { SettingsActions } from './settings-actions';

export interface StorageActions {
  loadSettings(): Promise<void>;
  loadTrips(): Promise<void>;
  /** Reads both keys again: for Retry, and when another tab has written. */
  reload(): Promise<void>;
  startOver(): Promise<void>;
  dismissDamageNotice(): void;
  damagedKeys(): Promise<string[]>;
  makeRecoveryFile(key: string, words: Words): Promise<OutgoingFile>;
}

export function storageActions(
  { store, vault, services }: Workbench,
  { setPreferences }: SettingsActions,
): StorageActions {
  /** If storage still cannot take them, they stay held. */
  async function writeHeldPreferences(): Promise<void> {
    const { heldPreferences } = store.getState();
    if (Object.keys(heldPreferences).length === 0) return;
    await setPreferences(heldPreferences).catch(() => undefined);
  }

  return {
    loadSettings: () => vault.loadSettings(),
    loadTrips: () => vault.loadTrips(),

    async reload() {
      await Promise.all([vault.loadSettings(), vault.loadTrips()]);
      await writeHeldPreferences();
    },

    async startOver() {
      await vault.startOver();
      await writeHeldPreferences();
    },

    dismissDamageNotice: () => store.setState({ damageNotice: 'dismissed' }),
    damagedKeys: () => vault.damagedKeys(),

    makeRecoveryFile: async (key, words) => ({
      name: `${fileName('recovery', services.now(), words)}.txt`,
      mimeType: 'text/plain',
      content: await vault.readDamaged(key),
    }),
  };
}
