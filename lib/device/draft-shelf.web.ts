import type { DraftShelf } from '@/lib/services';

const KEY = 'legua.draft';

/** Each tab has its own. Where the browser blocks storage, the form works but does not outlast a reload. */
export const draftShelf: DraftShelf = {
  take() {
    try {
      return JSON.parse(sessionStorage.getItem(KEY) ?? 'null');
    } catch {
      return undefined;
    }
  },

  put(draft) {
    try {
      sessionStorage.setItem(KEY, JSON.stringify(draft));
    } catch {
      // The draft is still in memory.
    }
  },
};
