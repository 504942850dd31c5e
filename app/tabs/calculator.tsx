import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/design/ActionButton';
import { Stack } from '@/components/design/Stack';
import { ClearButton } from '@/components/ui/calculator/ClearButton';
import { DraftBanner } from '@/components/ui/calculator/DraftBanner';
import { LiveEstimate } from '@/components/ui/calculator/LiveEstimate';
import { TripFields } from '@/components/ui/calculator/TripFields';
import { Columns } from '@/components/ui/common/Columns';
import { Page } from '@/components/ui/common/Page';
import { RatesUnavailable } from '@/components/ui/common/RatesUnavailable';
import { StorageNotices } from '@/components/ui/common/StorageNotices';
import { Form } from '@/components/ui/forms/Form';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useAppearance } from '@/hooks/use-appearance';
import { useFeedback } from '@/hooks/use-feedback';
import { useTripForm } from '@/hooks/use-trip-form';
import { useWords } from '@/hooks/use-words';
import { planFromForm } from '@/lib/input/plan-from-form';

/** The form starts afresh whenever the draft is replaced, though not before it is looked at again. */
export function CalculatorScreen(): ReactNode {
  const revision = useAppState((state) => state.draftRevision);
  const [shown, setShown] = useState<number>();
  const isLookedAt = useDeferredValue(useIsFocused());
  if (isLookedAt && shown !== revision) setShown(revision);
  return shown === revision ? <Calculator key={revision} /> : null;
}

function Calculator(): ReactNode {
  const form = useTripForm();
  const { isValid, defaultValues } = useFormState({ control: form.control });
  const hasRates = useAppState((state) => state.bundledTable !== undefined);
  const isFromOldTrip = useAppState((state) => state.draft.setAside !== undefined);
  const { rememberKmRate } = useActions();
  const { attempt } = useFeedback();
  const { isDesk, hasLargeText } = useAppearance();
  const navigation = useNavigation();
  const { t } = useWords();

  function calculate(): void {
    const plan = planFromForm.safeParse(form.getValues()).data;
    // Enter can be pressed too soon. Submitting then shows what the fields lack.
    if (!plan || !hasRates) return void form.handleSubmit(() => undefined)();

    Keyboard.dismiss();
    navigation.navigate('Result');

    // The rate that an old trip came with is not today's.
    const { distance } = plan;
    const isOldRate = isFromOldTrip && form.getValues('kmRate') === defaultValues?.kmRate;
    if (distance && !isOldRate) void attempt('settings', () => rememberKmRate(distance.rateArs));
  }

  const outcome = (
    <Stack gap={isDesk ? 'md' : 'sm'}>
      {hasRates && <LiveEstimate />}
      <ActionButton
        label={t('calculator.calculate')}
        disabled={!isValid || !hasRates}
        onPress={calculate}
        testID="calculate"
      />
    </Stack>
  );
  // It stays in view under the form, unless there is a column for it or it would fill the screen.
  const isPinned = !isDesk && !hasLargeText;

  return (
    <Form form={form} onSubmit={calculate}>
      <Page
        isTab
        isWide
        title={t('tabs.Calculator')}
        actions={<ClearButton />}
        footer={isPinned && outcome}
      >
        <StorageNotices />
        {!hasRates && <RatesUnavailable />}
        <DraftBanner />
        <Columns>
          <TripFields />
          {!isPinned && outcome}
        </Columns>
      </Page>
    </Form>
  );
}
