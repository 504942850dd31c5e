import type { ReactNode } from 'react';
import { Columns } from '@/components/ui/common/Columns';
import { Page } from '@/components/ui/common/Page';
import { RatesUnavailable } from '@/components/ui/common/RatesUnavailable';
import { StorageNotices } from '@/components/ui/common/StorageNotices';
import { BundledRates } from '@/components/ui/settings/BundledRates';
import { CompanyTables } from '@/components/ui/settings/CompanyTables';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import type { PageProps } from '../routes';

export function CompanyRatesScreen({ route }: PageProps<'CompanyRates'>): ReactNode {
  const tables = useAppState((state) => state.settings.companyRates);
  const bundled = useAppState((state) => state.bundledTable);
  const { t } = useWords();

  return (
    <Page isWide title={t('rates.title')}>
      <StorageNotices />
      <Columns>
        <CompanyTables tables={tables} covering={route.params?.covering} />
        {bundled ? <BundledRates table={bundled} /> : <RatesUnavailable />}
      </Columns>
    </Page>
  );
}
