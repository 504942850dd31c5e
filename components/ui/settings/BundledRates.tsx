import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { ListPanel } from '@/components/design/Panel';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Section } from '@/components/ui/common/Section';
import { useWords } from '@/hooks/use-words';
import { formatDate } from '@/lib/i18n/format';
import { PROVINCES, shortNameOf } from '@/lib/rates/provinces';
import type { RateTable } from '@/lib/rates/rate-table';
import { groupBy } from '@/lib/utils/lists';

/** The read-only table, with the provinces of a region that share an amount on one row. */
export function BundledRates({ table }: { table: RateTable }): ReactNode {
  const { t } = useWords();
  const dearestFirst = [...table.rates].sort((a, b) => b.dailyRateArs - a.dailyRateArs);
  const rows = groupBy(
    dearestFirst,
    (rate) => `${PROVINCES[rate.provinceCode].region} ${rate.dailyRateArs}`,
  );

  return (
    <Section title={t('rates.bundled')}>
      <AppText variant="supporting" tone="secondary">
        {t('rates.bundledNote', { version: table.version, date: formatDate(table.effectiveDate) })}
      </AppText>
      <ListPanel>
        {rows.map(([key, rates]) => (
          <EntryRow
            key={key}
            title={t(`regions.${PROVINCES[rates[0].provinceCode].region}`)}
            note={rates.map((rate) => shortNameOf(rate.provinceCode)).join(', ')}
            amountArs={rates[0].dailyRateArs}
          />
        ))}
      </ListPanel>
    </Section>
  );
}
