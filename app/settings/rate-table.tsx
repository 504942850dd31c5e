import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/ui/common/Page';
import { RatesUnavailable } from '@/components/ui/common/RatesUnavailable';
import { RateTableEditor } from '@/components/ui/settings/RateTableEditor';
import { useRateBook } from '@/hooks/use-rate-book';
import { useWords } from '@/hooks/use-words';
import type { RootRoutes } from '../routes';

export function RateTableScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'RateTable'>): ReactNode {
  // The rates as they were on opening: a save, here or in another tab, must not disturb the form.
  const [book] = useState(useRateBook());
  const { t } = useWords();

  if (!book) {
    return (
      <Page title={t('rates.title')}>
        <RatesUnavailable />
      </Page>
    );
  }
  const table = book.company.find(({ effectiveDate }) => effectiveDate === route.params?.from);
  return <RateTableEditor book={book} table={table} />;
}
