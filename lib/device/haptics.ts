import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { Services } from '@/lib/services';

type Effects = Record<Parameters<Services['feel']>[0], () => Promise<void>>;

/** These go through the view system, and so need no VIBRATE permission. */
const ANDROID: Effects = {
  choice: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  // `Confirm` exists only from Android 11.
  success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
};

const IOS: Effects = {
  choice: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const feel: Services['feel'] = (kind) => {
  const effects = Platform.OS === 'android' ? ANDROID : IOS;
  effects[kind]().catch(() => undefined);
};
