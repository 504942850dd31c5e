import { totalEntries } from '@/lib/i18n/report-words';
import type { RateBook } from '@/lib/rates/rate-book';
import { reprice } from '@/lib/trips/pricing';
import { summarise } from '@/lib/trips/report';
import type { Trip } from '@/lib/trips/trip';
import { useActions } from './use-app-state';
import { useConfirm } from './use-confirm';
import { useFeedback } from './use-feedback';
import { useWords } from './use-words';

interface TripCommands {
  /** Deletes at once and offers Undo. Tells whether the trips are gone. */
  remove(trips: readonly Trip[]): Promise<boolean>;
  askAndRemove(trips: readonly Trip[]): Promise<boolean>;
  askAndRecalculate(trips: readonly Trip[], book: RateBook): Promise<void>;
}

const idsOf = (trips: readonly Trip[]): string[] => trips.map((trip) => trip.id);

/** What can be done to one saved trip or to many, with its questions and messages. */
export function useTripCommands(): TripCommands {
  const { deleteTrips, undoDelete, recalculateTrips } = useActions();
  const { tell, fail, attempt, withProgress } = useFeedback();
  const confirm = useConfirm();
  const words = useWords();
  const { t } = words;

  const undo = (): void => {
    undoDelete().then(
      (count) => count > 0 && tell(t('trips.undone', { count })),
      (error: unknown) => fail('undo', error, undo),
    );
  };

  const remove: TripCommands['remove'] = (trips) =>
    attempt('delete', async () => {
      const count = await deleteTrips(idsOf(trips));
      tell(t('trips.deleted', { count }), undo);
    });

  return {
    remove,

    async askAndRemove(trips) {
      const agreed = await confirm({
        title: t('trips.deleteTitle', { count: trips.length }),
        paragraphs: [t('trips.deleteText')],
        entries: totalEntries(summarise(trips), words),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return agreed && remove(trips);
    },

    async askAndRecalculate(trips, book) {
      const working = t('recalculate.working');
      const repriced = await withProgress(working, () => trips.map((trip) => reprice(trip, book)));
      const agreed = await confirm({
        title: t('recalculate.title', { count: trips.length }),
        paragraphs: [t('recalculate.text')],
        entries: totalEntries(summarise(repriced), words, summarise(trips)),
        confirmLabel: t('recalculate.confirm'),
      });
      if (!agreed) return;
      await attempt('recalculate', async () => {
        await withProgress(working, () => recalculateTrips(idsOf(trips), book));
        tell(t('recalculate.done', { count: trips.length }));
      });
    },
  };
}
