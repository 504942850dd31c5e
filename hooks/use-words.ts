import { WORDS, type Words } from '@/lib/i18n/words';
import { useAppState } from './use-app-state';

export function useWords(): Words {
  return WORDS[useAppState((state) => state.settings.language)];
}
