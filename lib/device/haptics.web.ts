import type { Services } from '@/lib/services';

/** A browser at a desk has nothing to feel. */
export const feel: Services['feel'] = () => undefined;
