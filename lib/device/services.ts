import Constants from 'expo-constants';
import rateTable from '@/lib/rates/bundled-table.json';
import type { Services } from '@/lib/services';
import { asyncTripStore } from './async-trip-store';
import { shelf } from './shelf';
import { files } from './files';
import { feel } from './haptics';
import { newId } from './ids';
import { shareText } from './share-text';

/** The real services. A `.web.ts` twin is the browser's own implementation. */
export const deviceServices: Services = {
  tripStore: asyncTripStore,
  rateTable,
  files,
  shelf,
  appVersion: Constants.expoConfig?.version ?? '',
  now: () => new Date(),
  newId,
  shareText,
  feel,
};
