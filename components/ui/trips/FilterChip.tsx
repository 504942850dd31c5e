import type { ReactNode } from 'react';
import { Chip } from '@/components/design/Chip';
import { Sheet } from '@/components/design/Sheet';
import { TickList } from '@/components/ui/common/TickList';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useSheet } from '@/hooks/use-sheet';
import { useWords } from '@/hooks/use-words';
import { dotted } from '@/lib/i18n/format';
import { scopeName } from '@/lib/i18n/report-words';
import { filterChoices, type ListedPart } from '@/lib/trips/filter';

interface Props {
  part: ListedPart;
}

/** Narrows the list to one province or one month, among those that have trips. */
export function FilterChip({ part }: Props): ReactNode {
  const value = useAppState((state) => state.filter[part]);
  const sheet = useSheet();
  const words = useWords();
  const name = words.t(`filters.${part}.name`);
  const chosen = scopeName({ [part]: value }, words);

  return (
    <>
      <Chip
        icon="expand"
        label={chosen || name}
        aria-label={dotted(name, chosen)}
        isActive={Boolean(value)}
        onPress={sheet.open}
        testID={`filter-${part}`}
      />
      <Sheet control={sheet} title={name}>
        <Choices part={part} onChosen={sheet.close} />
      </Sheet>
    </>
  );
}

function Choices({ part, onChosen }: Props & { onChosen(): void }): ReactNode {
  const trips = useAppState((state) => state.trips);
  const current = useAppState((state) => state.filter[part]);
  const { refineFilter } = useActions();
  const words = useWords();
  const { t } = words;

  const choices = filterChoices(trips, part).map(({ value, count }) => ({
    value,
    title: scopeName({ [part]: value }, words),
    text: t('counts.trips', { count }),
  }));

  return (
    <TickList<string | undefined>
      label={t(`filters.${part}.name`)}
      fill="inset"
      choices={[{ value: undefined, title: t(`filters.${part}.all`) }, ...choices]}
      value={current}
      onChange={(value) => {
        onChosen();
        refineFilter({ [part]: value });
      }}
    />
  );
}
