import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export interface SheetControl {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** iOS cannot present a dialog or the share sheet until this one has left the screen. */
  closeThen(action: () => void): void;
  onGone(): void;
}

export function useSheet(): SheetControl {
  const [isOpen, setOpen] = useState(false);
  const waiting = useRef<() => void>(undefined);

  // A browser's Back changes the page under an open sheet.
  const page = use(NavigationContext);
  useEffect(() => page?.addListener('blur', () => setOpen(false)), [page]);

  return {
    isOpen,
    open() {
      // In a browser this would blur the field that focus has to return to.
      if (Platform.OS !== 'web') Keyboard.dismiss();
      setOpen(true);
    },
    close: () => setOpen(false),
    closeThen(action) {
      setOpen(false);
      if (Platform.OS === 'ios') waiting.current = action;
      else action();
    },
    onGone() {
      waiting.current?.();
      waiting.current = undefined;
    },
  };
}
