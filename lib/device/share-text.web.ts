import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { Services } from '@/lib/services';

export const shareText: Services['shareText'] = async (text) => {
  try {
    await Share.share({ message: text });
    return 'offered';
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (wasCancelled) return 'offered';
    if (await setStringAsync(text)) return 'copied';
    throw error;
  }
};
