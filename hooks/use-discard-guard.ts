import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from './use-confirm';
import { useWords } from './use-words';

export function useDiscardQuestion(): (form: 'calculator' | 'table') => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useWords();
  return (form) =>
    confirm({
      title: t('discard.title'),
      paragraphs: [t(`discard.${form}`)],
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
}

/** Asks before a table's unsaved changes are left behind. Gives the way to leave without being asked. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const [isLeaving, setLeaving] = useState(false);
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const isGuarded = hasChanges && !isLeaving;

  usePreventRemove(isGuarded, async ({ data }) => {
    if (await askToDiscard('table')) navigation.dispatch(data.action);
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
