import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useConfirm } from '@/hooks/use-confirm';
import { useFeedback } from '@/hooks/use-feedback';
import { useWords } from '@/hooks/use-words';
import { blocksWrites } from '@/lib/storage/slot';
import { Notice } from './Notice';

/** Says on the tab in front when storage could not be read, or held damaged text. */
export function StorageNotices(): ReactNode {
  const trips = useAppState((state) => state.tripsCondition);
  const settings = useAppState((state) => state.settingsCondition);
  const isDamaged = useAppState((state) => state.damageNotice === 'shown');
  const { reload, startOver, dismissDamageNotice } = useActions();
  const { attempt } = useFeedback();
  const confirm = useConfirm();
  const { t } = useWords();

  async function askAndStartOver(): Promise<void> {
    const agreed = await confirm({
      title: t('storage.startOverTitle'),
      paragraphs: [
        ...(blocksWrites(trips) ? [t('storage.erasesTrips')] : []),
        ...(blocksWrites(settings) ? [t('storage.erasesSettings')] : []),
      ],
      confirmLabel: t('storage.erase'),
      isDestructive: true,
    });
    if (agreed) await attempt('startOver', startOver);
  }

  if (!useIsFocused()) return null;
  const conditions = [trips, settings];
  return (
    <>
      {conditions.some(blocksWrites) && (
        <Notice
          tone="danger"
          text={t(conditions.includes('vanished') ? 'storage.vanished' : 'storage.unreadable')}
          actions={[
            { label: t('common.retry'), onPress: reload },
            { label: t('storage.startOver'), onPress: askAndStartOver },
          ]}
        />
      )}
      {isDamaged && (
        <Notice
          tone="warning"
          text={t('storage.damaged')}
          actions={[{ label: t('common.dismiss'), onPress: dismissDamageNotice }]}
        />
      )}
    </>
  );
}
