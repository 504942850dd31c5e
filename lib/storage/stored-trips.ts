import { tripFieldsSchema, tripSchema, type Trip } from '@/lib/trips/trip';
import { memoise } from '@/lib/utils/memoise';
import { pause } from '@/lib/utils/pause';
import { RecordList, type Records } from './record-list';

const RECORDS_A_SLICE = 100;

export const tripList = new RecordList<Trip>({
  schema: tripSchema,
  knownFields: Object.keys(tripFieldsSchema.shape),
  keyOf: (trip) => trip.id,
});

/** The valid trips, newest first. */
export const tripsIn = memoise((records: Records): readonly Trip[] =>
  [...tripList.index(records).values()]
    .map((trip) => ({ trip, createdAt: Date.parse(trip.createdAt) }))
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(({ trip }) => trip),
);

/** Validates ahead of `tripsIn`, in slices, so that a long list never holds up a touch. */
export async function validateGently(records: Records): Promise<void> {
  for (let start = 0; start < records.length; start += RECORDS_A_SLICE) {
    if (start > 0) await pause();
    for (const record of records.slice(start, start + RECORDS_A_SLICE)) tripList.isValid(record);
  }
}
