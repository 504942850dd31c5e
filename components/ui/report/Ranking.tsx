import { useState, type ReactNode } from 'react';
import { ListPanel } from '@/components/design/Panel';
import { TextButton } from '@/components/design/TextButton';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Section } from '@/components/ui/common/Section';
import { useWords } from '@/hooks/use-words';
import { reportEntry } from '@/lib/i18n/report-words';
import { PROVINCES } from '@/lib/rates/provinces';
import type { TripFilter } from '@/lib/trips/filter';
import { reportRows, type Grouping } from '@/lib/trips/report';
import type { Trip } from '@/lib/trips/trip';

interface Props {
  trips: readonly Trip[];
  grouping: Grouping;
  onChoose(filter: TripFilter): void;
}

/** Enough for every province and the extra costs. Thousands of labels come a part at a time. */
const ROWS_AT_A_TIME = 25;

/** The trips' Standard total by month, by label or by province, as bars. */
export function Ranking({ trips, grouping, onChoose }: Props): ReactNode {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const words = useWords();
  const rows = reportRows(trips, grouping);
  const largest = Math.max(...rows.map((row) => row.standardArs));

  return (
    <Section title={words.t(`report.by.${grouping}`)} testID={`report-${grouping}`}>
      <ListPanel>
        {rows.slice(0, limit).map((row) => {
          const { through } = row.filter;
          const region = through && PROVINCES[through].region;
          return (
            <EntryRow
              key={row.key}
              onPress={() => onChoose(row.filter)}
              {...reportEntry(row, words)}
              meter={{ region, proportion: row.standardArs / largest }}
              amountTestID="report-amount"
            />
          );
        })}
        {rows.length > limit && (
          <TextButton
            icon="expand"
            label={words.t('report.more', { count: rows.length - limit })}
            onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
          />
        )}
      </ListPanel>
    </Section>
  );
}
