import type { ReactNode } from 'react';
import { useBackup } from '@/hooks/use-backup';
import { useWords } from '@/hooks/use-words';
import { Notice } from './Notice';

/** For a bundled table that failed validation. Reinstalling erases trips, so a backup comes first. */
export function RatesUnavailable(): ReactNode {
  const { saveBackup } = useBackup();
  const { t } = useWords();
  return (
    <Notice
      tone="danger"
      text={t('rates.unavailable')}
      detail={t('rates.backUpFirst')}
      actions={[{ label: t('backup.save'), onPress: saveBackup }]}
    />
  );
}
