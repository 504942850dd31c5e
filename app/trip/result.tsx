import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/design/ActionButton';
import { Split } from '@/components/design/Split';
import { Stack } from '@/components/design/Stack';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { EstimatePage } from '@/components/ui/estimate/EstimatePage';
import { NoEstimate } from '@/components/ui/estimate/NoEstimate';
import { OverlapNotice } from '@/components/ui/estimate/OverlapNotice';
import { StaleRatesLine } from '@/components/ui/estimate/StaleRatesLine';
import { SubmitContext } from '@/components/ui/forms/Form';
import { LabelField } from '@/components/ui/forms/LabelField';
import { useActions, useAppState, useServices } from '@/hooks/use-app-state';
import { useDraftQuote } from '@/hooks/use-draft-quote';
import { useFeedback } from '@/hooks/use-feedback';
import { useProblemText } from '@/hooks/use-form-field';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useWords } from '@/hooks/use-words';
import { readLabel } from '@/lib/input/plan-from-form';
import { isTour, type Quote } from '@/lib/trips/trip';

export function ResultScreen(): ReactNode {
  // Saving empties the draft, while the page is still on its way out.
  const [beingSaved, setBeingSaved] = useState<Quote>();
  const live = useDraftQuote();
  const quote = beingSaved ?? live;

  const label = useAppState((state) => state.draft.form.label);
  const labelError = useProblemText(readLabel(label).problem, true);
  const { fillDraft, saveDraft } = useActions();
  const { tell, attempt } = useFeedback();
  const { feel } = useServices();
  const navigation = useNavigation();
  const goToTab = useGoToTab();
  const { t } = useWords();

  async function save(): Promise<void> {
    if (!quote || beingSaved || labelError) return;
    Keyboard.dismiss();
    setBeingSaved(quote);
    if (!(await attempt('save', () => saveDraft(quote)))) return setBeingSaved(undefined);
    feel('success');
    tell(t('result.saved'));
    goToTab('Trips');
  }

  if (!quote) return <NoEstimate title={t('result.title')} />;
  return (
    <EstimatePage
      title={t('result.title')}
      quote={quote}
      moreActions={
        !isTour(quote) && (
          <MenuRow
            icon="compare"
            title={t('compare.title')}
            text={t('compare.hint')}
            onPress={() => navigation.navigate('Compare')}
            testID="compare"
          />
        )
      }
      footer={
        <Split>
          <ActionButton
            look="tinted"
            label={t('result.edit')}
            onPress={() => goToTab('Calculator')}
            testID="edit"
          />
          <ActionButton
            label={t('common.save')}
            disabled={Boolean(labelError)}
            onPress={save}
            testID="save"
          />
        </Split>
      }
    >
      <Stack>
        <StaleRatesLine quote={quote} />
        <SubmitContext value={save}>
          <LabelField
            field={{
              value: label,
              error: labelError,
              onChange: (text) => fillDraft({ label: text }),
            }}
          />
        </SubmitContext>
        {!beingSaved && <OverlapNotice plan={quote} />}
      </Stack>
    </EstimatePage>
  );
}
