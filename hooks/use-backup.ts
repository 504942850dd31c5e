import { readBackup } from '@/lib/export/backup';
import type { TextKey } from '@/lib/i18n/catalogue';
import type { Words } from '@/lib/i18n/words';
import type { RestorePreview } from '@/lib/state/backup-actions';
import { useActions, useServices } from './use-app-state';
import { useConfirm } from './use-confirm';
import { useExports } from './use-exports';
import { useFeedback } from './use-feedback';
import { useWords } from './use-words';

interface BackupCommands {
  saveBackup(): Promise<void>;
  sendRates(): Promise<boolean>;
  restoreFromFile(): Promise<boolean>;
}

export function useBackup(): BackupCommands {
  const { makeBackup, makeRatesFile, previewRestore, restore, setPreferences } = useActions();
  const { files, now } = useServices();
  const { deliver } = useExports();
  const { tell, attempt, withProgress } = useFeedback();
  const confirm = useConfirm();
  const words = useWords();
  const { t } = words;

  async function saveBackup(): Promise<void> {
    if (!(await deliver(() => makeBackup(words)))) return;
    await attempt('backupDate', () => setPreferences({ lastBackupAt: now().toISOString() }));
  }

  async function pickAndRestore(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    const { backup, preview } = await withProgress(t('backup.reading'), async () => {
      const read = await readBackup(file);
      return { backup: read, preview: await previewRestore(read) };
    });

    const changes = changesIn(preview, words);
    if (changes.length === 0) return tell(t('backup.nothingNew'));
    const agreed = await confirm({
      title: t('backup.title'),
      paragraphs: [...changes, t('backup.keeps')],
      confirmLabel: t('backup.confirm'),
    });
    if (!agreed) return;

    await withProgress(t('backup.restoring'), () => restore(backup));
    tell(t('backup.restored'));
  }

  return {
    saveBackup,
    sendRates: () => deliver(() => makeRatesFile(words)),
    restoreFromFile: () => attempt('restore', pickAndRestore),
  };
}

function changesIn({ trips, tables }: RestorePreview, { t }: Words): string[] {
  const counts: [TextKey, number][] = [
    ['backup.trips.added', trips.added],
    ['backup.trips.updated', trips.updated],
    ['backup.tables.added', tables.added],
    ['backup.tables.updated', tables.updated],
    ['backup.carried', trips.carried + tables.carried],
  ];
  return counts.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
}
