import type { TripStore } from '@/lib/storage/trip-store';

export const otherTabs: Pick<TripStore, 'exclusively' | 'onOutsideChange'> = {
  // Browsers offer locks on HTTPS and localhost. Elsewhere a read and its write share one task.
  exclusively: async (task) =>
    window.isSecureContext ? navigator.locks.request('legua.storage', task) : task(),

  onOutsideChange(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
