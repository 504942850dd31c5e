import { Platform } from 'react-native';

/** Props that give an element the browser's own tooltip, for which react-native-web has no prop. */
export function tooltip(text: string): object | undefined {
  if (Platform.OS !== 'web') return undefined;
  return { ref: (element: HTMLElement | null) => element?.setAttribute('title', text) };
}
