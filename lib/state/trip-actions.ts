import { UNDO_MILLISECONDS } from '@/constants/limits';
import type { RateBook } from '@/lib/rates/rate-book';
import { Refusal } from '@/lib/refusal';
import type { Removed } from '@/lib/storage/record-list';
import { tripList } from '@/lib/storage/stored-trips';
import type { TripFilter } from '@/lib/trips/filter';
import { reprice } from '@/lib/trips/pricing';
import type { Trip } from '@/lib/trips/trip';
import type { Workbench } from './app-state';

export interface TripActions {
  /** Sets the parts given and keeps the others. */
  refineFilter(parts: TripFilter): void;
  clearFilter(): void;
  /** Gives the number of trips that Undo would now bring back. */
  deleteTrips(ids: readonly string[]): Promise<number>;
  /** Gives the number of trips brought back. */
  undoDelete(): Promise<number>;
  deleteAllTrips(): Promise<void>;
  recalculateTrips(ids: readonly string[], book: RateBook): Promise<void>;
}

export function tripActions({ store, vault, services }: Workbench): TripActions {
  function undoable(): Removed<Trip>[][] {
    const { undo } = store.getState();
    return undo && services.now().getTime() <= undo.deadline ? undo.deletions : [];
  }

  function offerUndo(deletions: Removed<Trip>[][]): void {
    store.setState({ undo: { deletions, deadline: services.now().getTime() + UNDO_MILLISECONDS } });
  }

  return {
    refineFilter: (parts) => store.setState(({ filter }) => ({ filter: { ...filter, ...parts } })),
    clearFilter: () => store.setState({ filter: {} }),

    async deleteTrips(ids) {
      let deletion: Removed<Trip>[] = [];
      await vault.change(({ trips }) => {
        const { records, removed } = tripList.remove(trips, ids);
        deletion = removed;
        return { trips: records };
      });
      const deletions = [deletion, ...undoable()];
      offerUndo(deletions);
      return deletions.flat().length;
    },

    async undoDelete() {
      const deletions = undoable();
      if (deletions.length === 0) return 0;
      store.setState({ undo: undefined });
      try {
        await vault.change(({ trips }) => ({
          trips: deletions.reduce((records, removed) => tripList.putBack(records, removed), trips),
        }));
        return deletions.flat().length;
      } catch (error) {
        // These are the only copies left, so the user gets another chance.
        offerUndo([...undoable(), ...deletions]);
        throw error;
      }
    },

    async deleteAllTrips() {
      store.setState({ undo: undefined });
      await vault.change(() => ({ trips: [] }));
      store.setState({ undo: undefined, filter: {} });
      try {
        await Promise.all([vault.removeTripRecoveries(), services.files.clearCache()]);
      } catch {
        throw new Refusal('leftovers');
      }
    },

    recalculateTrips: (ids, book) =>
      vault.change(({ trips }) => ({
        trips: tripList.update(trips, ids, services.now(), (trip) => ({
          ...trip,
          ...reprice(trip, book),
        })),
      })),
  };
}
