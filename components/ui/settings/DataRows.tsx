import { useEffect, useState, type ReactNode } from 'react';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useBackup } from '@/hooks/use-backup';
import { useConfirm } from '@/hooks/use-confirm';
import { useExports } from '@/hooks/use-exports';
import { useFeedback } from '@/hooks/use-feedback';
import { useWords } from '@/hooks/use-words';
import { inArgentina } from '@/lib/allowance/wall-time';
import { formatMoment } from '@/lib/i18n/format';
import { copiedAt } from '@/lib/storage/recovery';
import { TRIPS_KEY } from '@/lib/storage/trip-store';

export function BackupRows(): ReactNode {
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const { saveBackup, restoreFromFile } = useBackup();
  const { t } = useWords();
  const date = lastBackupAt && formatMoment(inArgentina(new Date(lastBackupAt)));

  return (
    <>
      <MenuRow
        icon="backup"
        title={t('backup.save')}
        text={date ? t('backup.last', { date }) : t('backup.never')}
        onPress={saveBackup}
        testID="backup-save"
      />
      <MenuRow
        icon="restore"
        title={t('backup.restore')}
        text={t('backup.restoreHint')}
        onPress={restoreFromFile}
        testID="backup-restore"
      />
    </>
  );
}

/** One row for each damaged text that storage holds. Usually there is none. */
export function RecoveryRows(): ReactNode {
  const [keys, setKeys] = useState<string[]>([]);
  const { damagedKeys, makeRecoveryFile } = useActions();
  const { deliver } = useExports();
  const words = useWords();
  const { t } = words;

  // `settings` is new after every read and write, any of which may have made or removed a copy.
  const settings = useAppState((state) => state.settings);
  const tripsCondition = useAppState((state) => state.tripsCondition);
  useEffect(() => {
    damagedKeys().then(setKeys, () => undefined);
  }, [damagedKeys, settings, tripsCondition]);

  return keys.map((key) => {
    const instant = copiedAt(key);
    const date = instant && formatMoment(inArgentina(instant));
    return (
      <MenuRow
        key={key}
        icon="damaged"
        title={t(key.startsWith(TRIPS_KEY) ? 'backup.recovery.trips' : 'backup.recovery.settings')}
        text={date ? t('backup.recovery.copied', { date }) : t('backup.recovery.current')}
        onPress={() => deliver(() => makeRecoveryFile(key, words))}
        testID="recovery-save"
      />
    );
  });
}

export function DeleteAllRow(): ReactNode {
  const count = useAppState((state) => state.trips.length);
  const isLoading = useAppState((state) => state.tripsCondition === 'loading');
  const { deleteAllTrips } = useActions();
  const { tell, attempt } = useFeedback();
  const confirm = useConfirm();
  const { t } = useWords();

  async function askAndDeleteAll(): Promise<void> {
    const agreed = await confirm({
      title: count ? t('settings.deleteAllTitle', { count }) : t('settings.deleteLeftovers'),
      paragraphs: [t('settings.deleteAllText')],
      confirmLabel: t('settings.deleteAllConfirm'),
      isDestructive: true,
    });
    if (agreed && (await attempt('delete', deleteAllTrips))) tell(t('settings.deletedAll'));
  }

  // Until the trips are loaded, the question could not name their count.
  if (isLoading) return null;
  return (
    <MenuRow
      icon="delete"
      title={t('settings.deleteAll')}
      isDestructive
      onPress={askAndDeleteAll}
      testID="delete-all"
    />
  );
}
