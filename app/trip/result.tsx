import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useDraftQuote } from '@/hooks/use-draft-quote';
import { useProblemText } from '@/hooks/use-form-field';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useSaveDraft } from '@/hooks/use-save-draft';
import { useWords } from '@/hooks/use-words';
import { readLabel } from '@/lib/input/plan-from-form';
import { isTour } from '@/lib/trips/trip';

export function ResultScreen(): ReactNode {
  const { save, beingSaved } = useSaveDraft();
  const live = useDraftQuote();
  const quote = beingSaved ?? live;
  const isEdit = useAppState((state) => Boolean(state.draft.editing));
  const label = useAppState((state) => state.draft.form.label);
  const labelError = useProblemText(readLabel(label).problem, true);
  const { fillDraft } = useActions();
  const navigation = useNavigation();
  const goToTab = useGoToTab();
  const { t } = useWords();

  if (!quote) return <NoEstimate title={t('result.title')} />;
  const submit = (): void => {
    if (!labelError) void save(quote);
  };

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
            label={t(isEdit ? 'result.saveChanges' : 'common.save')}
            disabled={Boolean(labelError)}
            onPress={submit}
            testID="save"
          />
        </Split>
      }
    >
      <Stack>
        <StaleRatesLine quote={quote} />
        <SubmitContext value={submit}>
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
