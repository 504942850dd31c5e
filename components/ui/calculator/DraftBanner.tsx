import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/common/Notice';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';

/** Says that the form holds an edit or a repeat, and lets the user call it off. */
export function DraftBanner(): ReactNode {
  const isEdit = useAppState((state) => Boolean(state.draft.editing));
  const isRepeat = useAppState((state) => state.draft.isRepeat);
  const { dropDraft } = useActions();
  const { t } = useWords();
  if (!isEdit && !isRepeat) return null;

  return (
    <Notice
      tone="accent"
      icon={isEdit ? 'edit' : 'repeat'}
      text={t(isEdit ? 'calculator.editing' : 'calculator.repeating')}
      actions={[{ label: t('common.cancel'), onPress: dropDraft }]}
    />
  );
}
