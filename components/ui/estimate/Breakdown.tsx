import { useState, type ReactNode } from 'react';
import { ListPanel } from '@/components/design/Panel';
import { TextButton } from '@/components/design/TextButton';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Section } from '@/components/ui/common/Section';
import { useWords } from '@/hooks/use-words';
import { foldedDayEntries } from '@/lib/i18n/folded-days';
import { dayEntry, extraEntries, subtotalEntries, type Entry } from '@/lib/i18n/trip-words';
import { isTour, linesOf, type Quote } from '@/lib/trips/trip';

/** Where Standard comes from: the day lines, a tour's subtotals, and the extra costs. */
export function Breakdown({ quote }: { quote: Quote }): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  const words = useWords();
  const { t } = words;

  const lines = linesOf(quote);
  const folded = foldedDayEntries(lines, quote, words);
  const days = isUnfolded ? lines.map((line) => dayEntry(line, quote, words)) : folded;

  return (
    <>
      <Entries title={t('estimate.days')} entries={days} amountTestID="day-amount">
        {folded.length < lines.length && (
          <TextButton
            key="toggle"
            icon={isUnfolded ? 'collapse' : 'expand'}
            label={
              isUnfolded ? t('estimate.foldDays') : t('estimate.showDays', { count: lines.length })
            }
            onPress={() => setUnfolded(!isUnfolded)}
            testID="toggle-days"
          />
        )}
      </Entries>
      {isTour(quote) && (
        <Entries
          title={t('estimate.subtotals')}
          entries={subtotalEntries(lines, words)}
          amountTestID="subtotal"
        />
      )}
      <Entries
        title={t('estimate.extras')}
        entries={extraEntries(quote, words)}
        amountTestID="extra-amount"
      />
    </>
  );
}

interface EntriesProps {
  title: string;
  entries: Entry[];
  amountTestID: string;
  children?: ReactNode;
}

function Entries({ title, entries, amountTestID, children }: EntriesProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <ListPanel>
        {entries.map((entry, index) => (
          <EntryRow key={index} {...entry} amountTestID={amountTestID} />
        ))}
        {children}
      </ListPanel>
    </Section>
  );
}
