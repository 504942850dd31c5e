import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';
import { Brand } from '@/components/ui/common/Brand';
import { Columns } from '@/components/ui/common/Columns';
import { FactList } from '@/components/ui/common/FactList';
import { LegalNotices } from '@/components/ui/common/LegalNotices';
import { Page } from '@/components/ui/common/Page';
import { RatesUnavailable } from '@/components/ui/common/RatesUnavailable';
import { Section } from '@/components/ui/common/Section';
import { useAppState, useServices } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { formatDate } from '@/lib/i18n/format';
import type { Fact } from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { RateTable } from '@/lib/rates/rate-table';

export function AboutScreen(): ReactNode {
  const table = useAppState((state) => state.bundledTable);
  const { appVersion: version } = useServices();
  const words = useWords();
  const { t } = words;

  return (
    <Page isWide isPlainText title={t('about.title')}>
      <Columns>
        <Stack gap="xl">
          <Brand caption={t('about.version', { version })} />
          <Section title={t('about.notices')}>
            <LegalNotices />
          </Section>
          <Section title={t('about.privacy')}>
            <AppText variant="supporting">{t('about.privacyText')}</AppText>
          </Section>
        </Stack>
        <Stack gap="xl">
          <Section title={t('about.sources')}>
            <AppText variant="supporting">{t('about.derived')}</AppText>
            {table ? <FactList facts={factsOf(table, words)} /> : <RatesUnavailable />}
          </Section>
          <Section title={t('about.method')}>
            <AppText variant="supporting">{t('about.own')}</AppText>
            <AppText variant="supporting">{t('about.borrowed')}</AppText>
          </Section>
        </Stack>
      </Columns>
    </Page>
  );
}

function factsOf(table: RateTable, { t, language }: Words): Fact[] {
  const reference = (language === 'en' && table.sourceReferenceEn) || table.sourceReference;
  return [
    { name: t('about.source'), values: [t('about.infoleg')] },
    { name: t('about.reference'), values: [reference] },
    { name: t('about.tableVersion'), values: [table.version] },
    { name: t('about.effectiveDate'), values: [formatDate(table.effectiveDate)] },
  ];
}
