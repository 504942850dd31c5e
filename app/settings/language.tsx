import type { ReactNode } from 'react';
import { ChoicePage } from '@/components/ui/settings/ChoicePage';
import { useActions } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { LANGUAGES } from '@/lib/i18n/catalogue';

export function LanguageScreen(): ReactNode {
  const { setAppearance } = useActions();
  const { t, language: current } = useWords();

  return (
    <ChoicePage
      title={t('settings.language')}
      choices={LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }))}
      value={current}
      onSave={(language) => setAppearance({ language })}
    />
  );
}
