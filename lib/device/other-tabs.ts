import type { TripStore } from '@/lib/storage/trip-store';
import { createQueue } from '@/lib/utils/queue';

/** On a phone this process is the only writer. */
export const otherTabs: Pick<TripStore, 'exclusively' | 'onOutsideChange'> = {
  exclusively: createQueue(),
  onOutsideChange: () => () => undefined,
};
