import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
import type { Plan } from '@/lib/trips/trip';

export function CalculatorScreen(): ReactNode {
  return <Calculator key={useAppState((state) => state.draftRevision)} />;
}

function Calculator(): ReactNode {
  const form = useTripForm();
  const { isValid } = useFormState({ control: form.control });
  const hasRates = useAppState((state) => state.bundledTable !== undefined);
  const { rememberKmRate } = useActions();
  const { attempt } = useFeedback();
  const { isDesk, hasLargeText } = useAppearance();
  const navigation = useNavigation();
  const { t } = useWords();

  function showResult({ distance }: Plan): void {
    if (!hasRates) return;
    Keyboard.dismiss();
    navigation.navigate('Result');
    if (distance) void attempt('settings', () => rememberKmRate(distance.rateArs));
  }
  const calculate = (): Promise<void> => form.handleSubmit(showResult)();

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
