import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { ListPanel } from '@/components/design/Panel';
import { Stack } from '@/components/design/Stack';
import { SPACE } from '@/constants/spacing';
import type { Fact } from '@/lib/i18n/trip-words';

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <ListPanel>
      {facts.map(({ name, values }) => (
        <Stack key={name} gap="xs" accessible style={styles.fact}>
          <AppText variant="caption" tone="secondary">
            {name}
          </AppText>
          {values.map((value) => (
            <AppText key={value} variant="supporting">
              {value}
            </AppText>
          ))}
        </Stack>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACE.md },
});
