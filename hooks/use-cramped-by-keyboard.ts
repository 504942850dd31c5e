import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** A title bar, a field with its error, and a footer. */
const ROOM_NEEDED = 440;

/** True while a small phone's keyboard leaves no room for a footer. */
export function useCrampedByKeyboard(): boolean {
  const [isCramped, setCramped] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setCramped(endCoordinates.screenY < ROOM_NEEDED),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCramped(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return isCramped;
}
