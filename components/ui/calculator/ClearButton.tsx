import type { ReactNode } from 'react';
import { RoundButton } from '@/components/design/RoundButton';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useConfirm } from '@/hooks/use-confirm';
import { useWords } from '@/hooks/use-words';
import { hasBegun } from '@/lib/input/trip-form';

/** Empties the form of a new trip. An edit or a repeat has Cancel instead. */
export function ClearButton(): ReactNode {
  const isOffered = useAppState(({ draft }) => !draft.setAside && hasBegun(draft.form));
  const { dropDraft } = useActions();
  const confirm = useConfirm();
  const { t } = useWords();

  async function askAndClear(): Promise<void> {
    const agreed = await confirm({
      title: t('calculator.clearTitle'),
      paragraphs: [t('calculator.clearText')],
      confirmLabel: t('calculator.clearConfirm'),
      isDestructive: true,
    });
    if (agreed) dropDraft();
  }

  if (!isOffered) return null;
  return <RoundButton icon="clear" label={t('calculator.clear')} onPress={askAndClear} />;
}
