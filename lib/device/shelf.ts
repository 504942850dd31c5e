import type { Shelf } from '@/lib/services';

/** A phone has no reload to outlast. */
export const shelf: Shelf | undefined = undefined;
