import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/ui/common/BlankSlate';
import { Page } from '@/components/ui/common/Page';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useWords } from '@/hooks/use-words';

/** For a page that needs the draft's price and has none, as after a bookmark or the browser's Forward. */
export function NoEstimate({ title }: { title: string }): ReactNode {
  const goToTab = useGoToTab();
  const { t } = useWords();
  return (
    <Page title={title}>
      <BlankSlate
        icon="calculator"
        title={t('result.emptyTitle')}
        text={t('calculator.waiting')}
        action={{ label: t('common.toCalculator'), onPress: () => goToTab('Calculator') }}
      />
    </Page>
  );
}
