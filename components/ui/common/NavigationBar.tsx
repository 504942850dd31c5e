import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design/AppText';
import type { IconName } from '@/components/design/icons';
import { LineIcon } from '@/components/design/LineIcon';
import { Stack } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import { RADIUS, SPACE, WIDTH } from '@/constants/spacing';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { useGoToTab, type TabName } from '@/hooks/use-go-to-tab';
import { useWords } from '@/hooks/use-words';
import { Brand } from './Brand';

const TAB_ICONS: Record<TabName, IconName> = {
  Calculator: 'calculator',
  Trips: 'route',
  Settings: 'settings',
};

/** The three tabs: along the bottom of a phone, or down the side of a desk. */
export function NavigationBar({ current }: { current: string | undefined }): ReactNode {
  const { isDesk } = useAppearance();
  const { page, card, divider: borderColor } = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useWords();
  const look = isDesk
    ? [styles.side, { backgroundColor: card, paddingTop: insets.top + SPACE.xl }]
    : [styles.bottom, { backgroundColor: page, paddingBottom: insets.bottom }];

  return (
    <View role="navigation" style={[look, { borderColor }]}>
      {isDesk && <Brand caption={t('common.tagline')} />}
      <Stack
        role="tablist"
        aria-label={t('common.sections')}
        gap="xs"
        style={!isDesk && styles.row}
      >
        {(Object.keys(TAB_ICONS) as TabName[]).map((name) => (
          <Tab key={name} name={name} isCurrent={name === current} />
        ))}
      </Stack>
    </View>
  );
}

function Tab({ name, isCurrent }: { name: TabName; isCurrent: boolean }): ReactNode {
  const { isDesk } = useAppearance();
  const { accentTint } = usePalette();
  const goToTab = useGoToTab();
  const { t } = useWords();
  const tone = isCurrent ? 'accent' : 'secondary';
  const highlight = isCurrent && { backgroundColor: accentTint };

  return (
    <Touchable
      // VoiceOver has no word for `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isCurrent}
      testID={`tab-${name.toLowerCase()}`}
      style={isDesk ? [styles.sideTab, highlight] : styles.bottomTab}
      ignoresSecondTap
      onPress={() => goToTab(name)}
    >
      <View style={!isDesk && [styles.pill, highlight]}>
        <LineIcon name={TAB_ICONS[name]} tone={tone} />
      </View>
      <AppText variant={isDesk ? 'label' : 'tab'} tone={tone}>
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bottom: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: WIDTH.sheet },
  bottomTab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.feature,
    overflow: 'hidden',
  },
  side: {
    gap: SPACE.xl,
    minWidth: WIDTH.sidebar,
    maxWidth: '24%',
    paddingHorizontal: SPACE.lg,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
