import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';

interface Props {
  name: string;
  value: string;
  testID?: string;
}

export function Statistic({ name, value, testID }: Props): ReactNode {
  return (
    <Stack gap="none" accessible>
      <AppText variant="strong" align="center" testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {name}
      </AppText>
    </Stack>
  );
}
