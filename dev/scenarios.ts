import { LIMITS } from '@/constants/limits';
import { deviceServices } from '@/lib/device/services';
import type { Services } from '@/lib/services';
import { SETTINGS_KEY, TRIPS_KEY } from '@/lib/storage/trip-store';
import { MemoryDisk, MemoryTripStore } from '@/test/fakes/memory-trip-store';
import { manyTrips } from './many-trips';
import { OLDER_BOOK, SAMPLE_TABLES, sampleTrips } from './sample-data';

export interface Scenario {
  name: string;
  /** What to look at. */
  hint: string;
  services(): Services;
}

interface Setup {
  trips?: unknown[] | string;
  settings?: object;
  faults?: MemoryTripStore['faults'];
}

/** The real services, but with storage in memory: no scenario touches the trips on this device. */
function standIns({ trips = sampleTrips(), settings, faults }: Setup): Services {
  const disk = new MemoryDisk({
    [TRIPS_KEY]: typeof trips === 'string' ? trips : JSON.stringify(trips),
    [SETTINGS_KEY]: JSON.stringify({ disclaimerAccepted: true, ...settings }),
  });
  return { ...deviceServices, tripStore: new MemoryTripStore(disk, faults), shelf: undefined };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'First launch',
    hint: 'The disclaimer, then the empty app.',
    services: () => standIns({ trips: [], settings: { disclaimerAccepted: false } }),
  },
  {
    name: 'Sample trips',
    hint: 'A tour, distance and tolls, provided lodging and a long stay.',
    services: () => standIns({}),
  },
  {
    name: 'Company rates and the noon rule',
    hint: 'Two company tables. “Obra Rosario” offers to recalculate.',
    services: () => standIns({ settings: { companyRates: SAMPLE_TABLES, partialRule: 'noon' } }),
  },
  {
    name: 'Trips from an older table',
    hint: 'Every trip offers to recalculate.',
    services: () => standIns({ trips: sampleTrips(OLDER_BOOK) }),
  },
  {
    name: 'A full list',
    hint: 'Search, report and export at the limit. Saving is refused.',
    services: () => standIns({ trips: manyTrips(LIMITS.savedTrips, 1) }),
  },
  {
    name: 'Failing writes',
    hint: 'Save, delete or change a setting.',
    services: () => standIns({ faults: { write: () => true } }),
  },
  {
    name: 'A failing read',
    hint: 'As on iOS, Retry finds nothing and asks for a restart.',
    services: () => standIns({ faults: { read: (key) => key === TRIPS_KEY, quirks: 'ios' } }),
  },
  {
    name: 'Damaged storage',
    hint: 'The list is cut short. Settings can save it as a file.',
    services: () => standIns({ trips: JSON.stringify(sampleTrips()).slice(0, 900) }),
  },
  {
    name: 'One invalid record',
    hint: 'The other trips load.',
    services: () => standIns({ trips: [{ id: 'unknown-shape' }, ...sampleTrips()] }),
  },
  {
    name: 'A broken rate table',
    hint: 'Calculate is disabled, and saved trips stay readable.',
    services: () => ({ ...standIns({}), rateTable: { version: 'broken', rates: [] } }),
  },
];
