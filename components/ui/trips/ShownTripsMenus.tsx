import type { ReactNode } from 'react';
import { MenuButton } from '@/components/ui/common/MenuButton';
import type { MenuRowProps } from '@/components/ui/common/MenuRow';
import { useAppState } from '@/hooks/use-app-state';
import { useExports } from '@/hooks/use-exports';
import { useRateBook } from '@/hooks/use-rate-book';
import { useTripCommands } from '@/hooks/use-trip-commands';
import { useWords } from '@/hooks/use-words';
import { dotted } from '@/lib/i18n/format';
import { scopeName } from '@/lib/i18n/report-words';
import type { Trip } from '@/lib/trips/trip';

interface Props {
  /** The trips shown. */
  trips: readonly Trip[];
}

const FORMATS = [
  { format: 'xlsx', icon: 'spreadsheet' },
  { format: 'csv', icon: 'document' },
  { format: 'pdf', icon: 'print' },
] as const;

export function ExportMenu({ trips, testID }: Props & { testID: string }): ReactNode {
  const filter = useAppState((state) => state.filter);
  const { exportTrips, printReport } = useExports();
  const subject = useSubject(trips);
  const { t } = useWords();

  const items = FORMATS.map(({ format, icon }) => ({
    icon,
    title: t(`export.${format}.name`),
    text: t(`export.${format}.text`),
    onPress: () =>
      format === 'pdf' ? printReport(trips, filter) : exportTrips(format, trips, filter),
    testID: `export-${format}`,
  }));
  return (
    <MenuButton
      icon="backup"
      title={t('export.title')}
      subject={subject}
      items={items}
      testID={testID}
    />
  );
}

export function BulkMenu({ trips }: Props): ReactNode {
  const book = useRateBook();
  const { askAndRecalculate, askAndRemove } = useTripCommands();
  const subject = useSubject(trips);
  const { t } = useWords();

  const recalculate: MenuRowProps | undefined = book && {
    icon: 'recalculate',
    title: t('recalculate.action'),
    onPress: () => askAndRecalculate(trips, book),
    testID: 'recalculate-shown',
  };
  const remove: MenuRowProps = {
    icon: 'delete',
    title: t('trips.deleteShown'),
    isDestructive: true,
    onPress: () => askAndRemove(trips),
    testID: 'delete-shown',
  };

  const items = recalculate ? [recalculate, remove] : [remove];
  return (
    <MenuButton
      icon="more"
      title={t('trips.actions')}
      subject={subject}
      items={items}
      testID="trips-actions"
    />
  );
}

/** `12 trips · March 2026` */
function useSubject(trips: readonly Trip[]): string {
  const filter = useAppState((state) => state.filter);
  const words = useWords();
  return dotted(words.t('counts.trips', { count: trips.length }), scopeName(filter, words));
}
