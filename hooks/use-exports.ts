import { fileName } from '@/lib/export/file-name';
import { estimatePage } from '@/lib/export/print/estimate-page';
import { reportPage } from '@/lib/export/print/report-page';
import { sharedText } from '@/lib/export/shared-text';
import { spreadsheetFile, type SpreadsheetFormat } from '@/lib/export/spreadsheet';
import { scopeName } from '@/lib/i18n/report-words';
import type { OutgoingFile, PrintablePage } from '@/lib/services';
import type { TripFilter } from '@/lib/trips/filter';
import type { Quote, Trip } from '@/lib/trips/trip';
import { useServices } from './use-app-state';
import { useFeedback } from './use-feedback';
import { useWords } from './use-words';

/** Each tells whether it worked. */
interface Exports {
  deliver(makeFile: () => Promise<OutgoingFile>): Promise<boolean>;
  shareEstimate(quote: Quote): Promise<boolean>;
  printEstimate(quote: Quote): Promise<boolean>;
  printReport(trips: readonly Trip[], filter: TripFilter): Promise<boolean>;
  exportTrips(
    format: SpreadsheetFormat,
    trips: readonly Trip[],
    filter: TripFilter,
  ): Promise<boolean>;
}

/** Every way in which something leaves the app. */
export function useExports(): Exports {
  const { files, now, shareText } = useServices();
  const { tell, attempt, withProgress } = useFeedback();
  const words = useWords();
  const working = words.t('export.working');

  const deliver: Exports['deliver'] = (makeFile) =>
    attempt('file', async () => files.deliver(await withProgress(working, makeFile)));

  const print = (makePage: () => PrintablePage): Promise<boolean> =>
    attempt('file', () => withProgress(working, () => files.print(makePage())));

  return {
    deliver,
    printEstimate: (quote) => print(() => estimatePage(quote, now(), words)),
    printReport: (trips, filter) => print(() => reportPage(trips, filter, now(), words)),

    shareEstimate: (quote) =>
      attempt('share', async () => {
        const outcome = await shareText(sharedText(quote, words));
        if (outcome === 'copied') tell(words.t('estimate.copied'));
      }),

    exportTrips(format, trips, filter) {
      const name = fileName('trips', now(), words, scopeName(filter, words));
      return deliver(() => spreadsheetFile(format, name, trips, words));
    },
  };
}
