import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from './use-confirm';
import { useWords } from './use-words';

/** Asks before unsaved changes are left behind. Gives the way to leave without being asked. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const [isLeaving, setLeaving] = useState(false);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useWords();
  const isGuarded = hasChanges && !isLeaving;

  usePreventRemove(isGuarded, async ({ data }) => {
    const agreed = await confirm({
      title: t('rateTable.discardTitle'),
      paragraphs: [t('rateTable.discardText')],
      confirmLabel: t('rateTable.discard'),
      isDestructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });

  // Closing or reloading a browser tab gets the browser's own question.
  useEffect(() => {
    if (!isGuarded || Platform.OS !== 'web') return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isGuarded]);

  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setLeaving(true);
}
