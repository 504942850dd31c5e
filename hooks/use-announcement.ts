import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak the text when it appears, unless its page is in the
 * background. Browsers go by ARIA roles instead.
 */
export function useAnnouncement(text: string | undefined): void {
  const page = use(NavigationContext);
  useEffect(() => {
    if (text && (page?.isFocused() ?? true)) AccessibilityInfo.announceForAccessibility(text);
  }, [text, page]);
}
