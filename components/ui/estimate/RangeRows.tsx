import type { ReactNode } from 'react';
import { ListPanel } from '@/components/design/Panel';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Section } from '@/components/ui/common/Section';
import { useWords } from '@/hooks/use-words';
import { rangeEntries } from '@/lib/i18n/trip-words';
import { PROVINCES } from '@/lib/rates/provinces';
import type { Quote } from '@/lib/trips/trip';

export function RangeRows({ quote }: { quote: Quote }): ReactNode {
  const words = useWords();
  const { region } = PROVINCES[quote.provinceCode];
  return (
    <Section title={words.t('estimate.ranges')}>
      <ListPanel>
        {rangeEntries(quote, words).map(({ range, ...entry }) => (
          <EntryRow
            key={range}
            {...entry}
            isStressed={range === 'standard'}
            meter={{ region, proportion: entry.amountArs / quote.extendedArs }}
            amountTestID={`total-${range}`}
          />
        ))}
      </ListPanel>
    </Section>
  );
}
