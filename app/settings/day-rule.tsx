import type { ReactNode } from 'react';
import { ChoicePage } from '@/components/ui/settings/ChoicePage';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { DAY_RULES } from '@/lib/allowance/terms';

export function DayRuleScreen(): ReactNode {
  const current = useAppState((state) => state.settings.partialRule);
  const { setPreferences } = useActions();
  const { t } = useWords();

  return (
    <ChoicePage
      title={t('estimate.rule')}
      lead={t('settings.ruleLead')}
      choices={DAY_RULES.map((value) => ({
        value,
        title: t(`rules.${value}.name`),
        text: t(`rules.${value}.text`),
      }))}
      value={current}
      onSave={(partialRule) => setPreferences({ partialRule })}
    />
  );
}
