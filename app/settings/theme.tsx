import type { ReactNode } from 'react';
import { ChoicePage } from '@/components/ui/settings/ChoicePage';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { THEMES } from '@/lib/storage/stored-settings';

export function ThemeScreen(): ReactNode {
  const current = useAppState((state) => state.settings.theme);
  const { setAppearance } = useActions();
  const { t } = useWords();

  return (
    <ChoicePage
      title={t('settings.theme')}
      choices={THEMES.map((value) => ({ value, icon: value, title: t(`themes.${value}`) }))}
      value={current}
      onSave={(theme) => setAppearance({ theme })}
    />
  );
}
