import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Page } from '@/components/ui/common/Page';
import { TickList, type Choice } from '@/components/ui/common/TickList';
import { useFeedback } from '@/hooks/use-feedback';

interface Props<Value> {
  title: string;
  lead?: string;
  choices: Choice<Value>[];
  value: Value;
  onSave(value: Value): Promise<void>;
}

/** A setting with a few values. The tick moves once the choice is stored. */
export function ChoicePage<Value>({ title, lead, onSave, ...list }: Props<Value>): ReactNode {
  const { attempt } = useFeedback();
  return (
    <Page title={title}>
      {lead && (
        <AppText variant="supporting" tone="secondary">
          {lead}
        </AppText>
      )}
      <TickList
        label={title}
        {...list}
        onChange={(value) => attempt('settings', () => onSave(value))}
      />
    </Page>
  );
}
