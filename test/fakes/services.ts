import { createAppStore } from '@/lib/state/create-app-store';
import { SETTINGS_KEY, TRIPS_KEY } from '@/lib/storage/trip-store';
import { BOOK } from '../fixtures/rate-table';
import { MemoryDisk, MemoryTripStore } from './memory-trip-store';

let lastId = 0;

/** A string goes on the disk as it is; anything else as JSON. */
export function diskWith({ trips, settings } = {}) {
  const disk = new MemoryDisk();
  for (const [key, value] of [
    [TRIPS_KEY, trips],
    [SETTINGS_KEY, settings],
  ]) {
    if (value !== undefined)
      disk.texts.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return disk;
}

export const storedTrips = (disk) => JSON.parse(disk.texts.get(TRIPS_KEY) ?? '[]');
export const storedSettings = (disk) => JSON.parse(disk.texts.get(SETTINGS_KEY) ?? '{}');
export const pickedFile = (text) => ({ bytes: text.length, text: async () => text });

/** Stand-ins for every service. `outbox` collects what would have left the app. */
export function fakeServices({ faults, rateTable = BOOK.bundled, ...stored } = {}) {
  const disk = stored.disk ?? diskWith(stored);
  const clock = { time: Date.parse('2026-03-05T13:07:00Z') };
  const outbox = { texts: [], files: [], pages: [], feelings: [], cacheClearings: 0 };
  return {
    disk,
    clock,
    outbox,
    rateTable,
    tripStore: new MemoryTripStore(disk, faults),
    appVersion: '9.9.9',
    now: () => new Date(clock.time),
    newId: () => `new-${(lastId += 1)}`,
    feel: (kind) => void outbox.feelings.push(kind),
    async shareText(text) {
      outbox.texts.push(text);
      return 'offered';
    },
    files: {
      deliver: async (file) => void outbox.files.push(file),
      print: async (page) => void outbox.pages.push(page),
      pick: async () => undefined,
      clearCache: async () => void (outbox.cacheClearings += 1),
    },
  };
}

/** The app without its screens, loaded. Pass another's `disk` for a restart or a second tab. */
export async function startApp(options) {
  const services = fakeServices(options);
  const { store, actions } = createAppStore(services);
  await actions.reload();
  const { disk, clock, outbox, tripStore } = services;
  return {
    ...actions,
    state: store.getState,
    services,
    disk,
    clock,
    outbox,
    faults: tripStore.faults,
  };
}
