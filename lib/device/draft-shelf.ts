import type { DraftShelf } from '@/lib/services';

/** A phone has no reload to outlast. */
export const draftShelf: DraftShelf | undefined = undefined;
