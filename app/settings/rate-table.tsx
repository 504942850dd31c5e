import { useState, type ReactNode } from 'react';
import { Page } from '@/components/ui/common/Page';
import { RatesUnavailable } from '@/components/ui/common/RatesUnavailable';
import { RateTableEditor } from '@/components/ui/settings/RateTableEditor';
import { useRateBook } from '@/hooks/use-rate-book';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { isIsoDate } from '@/lib/allowance/wall-time';
import type { PageProps } from '../routes';

export function RateTableScreen({ route }: PageProps<'RateTable'>): ReactNode {
  // The rates as they were on opening: a save, here or in another tab, must not disturb the form.
  const [book] = useState(useRateBook());
  const today = useToday();
  const { t } = useWords();

  if (!book) {
    return (
      <Page title={t('rates.title')}>
        <RatesUnavailable />
      </Page>
    );
  }
  const table = book.company.find(({ effectiveDate }) => effectiveDate === route.params?.from);
  const covering = route.params?.covering ?? '';
  const startDate =
    table?.effectiveDate ?? (isIsoDate(covering) && covering < today ? covering : today);
  return <RateTableEditor book={book} table={table} opensOn={startDate} />;
}
