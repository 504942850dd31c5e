import type { Shelf } from '@/lib/services';

const KEY = 'legua.session';

/** Each tab has its own. Where the browser blocks storage, the form works but does not outlast a reload. */
export const shelf: Shelf = {
  take() {
    try {
      return JSON.parse(sessionStorage.getItem(KEY) ?? 'null');
    } catch {
      return undefined;
    }
  },

  put(view) {
    try {
      sessionStorage.setItem(KEY, JSON.stringify(view));
    } catch {
      // It is still in memory.
    }
  },
};
