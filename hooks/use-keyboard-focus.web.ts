import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState, type Ref } from 'react';

/**
 * When a page comes to the front it names the browser tab and takes the focus: where the user
 * left it, or else at its top.
 */
export function usePageFocus(title: string): Ref<HTMLElement> {
  const page = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(undefined);
  const isInFront = useIsFocused();

  // A tab in the background stays in the document, where Tab would still reach it.
  useLayoutEffect(() => {
    page.current?.style.setProperty('visibility', isInFront ? '' : 'hidden');
  }, [isInFront]);

  useEffect(() => {
    if (isInFront) document.title = `${title} · Legua`;
  }, [isInFront, title]);

  useEffect(() => {
    const element = page.current;
    if (!isInFront || !element) return undefined;

    const remember = (): void => {
      // Focus returned to a text field would raise a phone's keyboard unasked.
      const focused = document.activeElement as HTMLElement;
      lastFocused.current = focused instanceof HTMLInputElement ? undefined : focused;
    };
    const target = lastFocused.current?.isConnected ? lastFocused.current : element;
    element.tabIndex = -1;
    // Focusing lays the page out, which the next frame is about to do anyway.
    const frame = requestAnimationFrame(() => {
      const isTaken = document.activeElement?.closest(
        '[role="tab"], [role="status"], [aria-modal]',
      );
      if (!isTaken && !element.contains(document.activeElement))
        target.focus({ preventScroll: true });
    });
    element.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      element.removeEventListener('focusin', remember);
    };
  }, [isInFront]);

  return page;
}

/** Where the focus starts inside a sheet, a toast or a new row: the first of these that it holds. */
const STARTING_POINTS = ['[role="combobox"]', '[aria-checked="true"]', 'input, [role="button"]'];

/** Takes the focus while the component is mounted, then hands it back. */
export function useBorrowedFocus(isWanted = true): Ref<HTMLElement> {
  const borrower = useRef<HTMLElement>(null);
  const [lender] = useState(() => document.activeElement as HTMLElement);

  useEffect(() => {
    if (!isWanted) return undefined;
    const starts = STARTING_POINTS.map((start) =>
      borrower.current?.querySelector<HTMLElement>(start),
    );
    if (!borrower.current?.contains(document.activeElement)) starts.find(Boolean)?.focus();

    return () => {
      // The lender may have gone meanwhile, as a deleted trip has. Then the page takes the focus.
      requestAnimationFrame(() => {
        for (const heir of [lender, ...document.querySelectorAll('main')]) {
          if (document.activeElement === document.body) heir.focus({ preventScroll: true });
        }
      });
    };
  }, [lender, isWanted]);

  return borrower;
}
