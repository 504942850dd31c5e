import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Set when there is too little to be worth a second pass. */
  isImmediate?: boolean;
  children: ReactNode;
}

/** Draws its children just after the rest of the page, so that the top of a long page shows at once. */
export function Deferred({ isImmediate = false, children }: Props): ReactNode {
  return useDeferredValue(true, isImmediate) ? children : null;
}
