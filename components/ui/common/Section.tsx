import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';

interface Props {
  title: string;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, children, testID }: Props): ReactNode {
  return (
    <Stack testID={testID}>
      <AppText variant="section" heading={2}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
