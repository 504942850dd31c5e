import { filterTrips } from '@/lib/trips/filter';
import type { Trip } from '@/lib/trips/trip';
import { useAppState } from './use-app-state';

/** The saved trips that pass the search and the filters. */
export function useShownTrips(): readonly Trip[] {
  const trips = useAppState((state) => state.trips);
  const filter = useAppState((state) => state.filter);
  return filterTrips(trips, filter);
}
