import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/design/ActionButton';
import { AppText } from '@/components/design/AppText';
import { IconDisc } from '@/components/design/IconDisc';
import type { IconName } from '@/components/design/icons';
import { Panel } from '@/components/design/Panel';
import { Stack } from '@/components/design/Stack';
import { SPACE } from '@/constants/spacing';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  action: { label: string; onPress(): void; testID?: string };
}

/** Stands where there is nothing to show, and says what to do next. */
export function BlankSlate({ icon, title, text, action }: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <IconDisc icon={icon} size={72} />
      <Stack gap="sm" style={styles.words}>
        <AppText variant="cardTitle" heading={2} align="center">
          {title}
        </AppText>
        <AppText variant="supporting" tone="secondary" align="center">
          {text}
        </AppText>
      </Stack>
      <Stack style={styles.action}>
        <ActionButton {...action} />
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.xxl },
  words: { width: '100%', maxWidth: 380 },
  action: { width: '100%', maxWidth: 280 },
});
