import { useState } from 'react';
import { Keyboard } from 'react-native';
import { wasEditedElsewhere } from '@/lib/state/draft';
import type { Quote } from '@/lib/trips/trip';
import { useActions, useAppState, useServices } from './use-app-state';
import { useConfirm } from './use-confirm';
import { useFeedback } from './use-feedback';
import { useGoToTab } from './use-go-to-tab';
import { useWords } from './use-words';

interface Saving {
  /** Stores the quote and shows Saved trips. */
  save(quote: Quote): Promise<void>;
  /** Saving empties the draft, while Result is still on its way out. */
  beingSaved: Quote | undefined;
}

export function useSaveDraft(): Saving {
  const [beingSaved, setBeingSaved] = useState<Quote>();
  const wouldOverwrite = useAppState(wasEditedElsewhere);
  const { saveDraft } = useActions();
  const { tell, attempt } = useFeedback();
  const { feel } = useServices();
  const goToTab = useGoToTab();
  const confirm = useConfirm();
  const { t } = useWords();

  const askToOverwrite = (): Promise<boolean> =>
    confirm({
      title: t('result.conflictTitle'),
      paragraphs: [t('result.conflictText')],
      confirmLabel: t('result.overwrite'),
      isDestructive: true,
    });

  async function save(quote: Quote): Promise<void> {
    Keyboard.dismiss();
    if (beingSaved || (wouldOverwrite && !(await askToOverwrite()))) return;
    setBeingSaved(quote);
    if (!(await attempt('save', () => saveDraft(quote)))) return setBeingSaved(undefined);
    feel('success');
    tell(t('result.saved'));
    goToTab('Trips');
  }

  return { save, beingSaved };
}
