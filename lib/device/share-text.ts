import { Share } from 'react-native';
import type { Services } from '@/lib/services';

export const shareText: Services['shareText'] = async (text) => {
  await Share.share({ message: text });
  return 'offered';
};
