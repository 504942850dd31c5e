import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import type { IconName } from '@/components/design/icons';
import { LineIcon } from '@/components/design/LineIcon';
import { Panel } from '@/components/design/Panel';
import { Row, Stack } from '@/components/design/Stack';
import { TextButton } from '@/components/design/TextButton';
import { SPACE } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';

interface Props {
  tone: 'accent' | 'warning' | 'danger';
  text: string;
  detail?: string;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

const TONE_ICONS = { accent: 'info', warning: 'warning', danger: 'failed' } as const;

export function Notice({ tone, text, detail, icon, actions }: Props): ReactNode {
  useAnnouncement(tone === 'accent' ? undefined : text);
  return (
    <Panel fill={`${tone}Tint`} role={tone === 'danger' ? 'alert' : 'status'} style={styles.panel}>
      <View style={styles.icon}>
        <LineIcon name={icon ?? TONE_ICONS[tone]} tone={tone} size={20} />
      </View>
      <Stack gap="xs" fills>
        <AppText variant={detail ? 'label' : 'supporting'}>{text}</AppText>
        {detail && <AppText variant="supporting">{detail}</AppText>}
        {actions && (
          <Row wraps gap="none" style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} tone={tone} {...action} />
            ))}
          </Row>
        )}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  icon: { paddingTop: 1 },
  // The buttons' touch targets reach into the padding.
  actions: { columnGap: SPACE.xl, marginVertical: -SPACE.sm },
});
