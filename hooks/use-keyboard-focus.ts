/** Keyboard focus is the browser's concern. On a phone the system moves a screen reader's focus. */
import type { Ref } from 'react';
import type { View } from 'react-native';

export function usePageFocus(_title: string): Ref<View> {
  return null;
}

export function useBorrowedFocus(_isWanted = true): Ref<View> {
  return null;
}
