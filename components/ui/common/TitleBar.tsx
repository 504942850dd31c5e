import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design/AppText';
import { RoundButton } from '@/components/design/RoundButton';
import { Row } from '@/components/design/Stack';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useAppearance } from '@/hooks/use-appearance';
import { useWords } from '@/hooks/use-words';
import { Gutter } from './Gutter';

export interface TitleBarProps {
  title: string;
  /** A tab has its large title at left. Any other page has a back arrow and a centred title. */
  isTab?: boolean;
  isWide?: boolean;
  /** Round buttons, at right. */
  actions?: ReactNode;
}

export function TitleBar({ title, isTab, isWide, actions }: TitleBarProps): ReactNode {
  const navigation = useNavigation();
  const { isDesk } = useAppearance();
  const { t } = useWords();
  const marginTop = useSafeAreaInsets().top + (isDesk ? SPACE.xl : SPACE.sm);

  return (
    <Gutter isWide={isWide} style={[styles.bar, { marginTop }]}>
      {!isTab && (
        <RoundButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <AppText
        heading={1}
        variant={isTab ? 'pageTitle' : 'strong'}
        align={isTab ? 'left' : 'center'}
        style={styles.title}
      >
        {title}
      </AppText>
      <Row gap="sm" style={!isTab && styles.counterweight}>
        {actions}
      </Row>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
  },
  title: { flex: 1 },
  counterweight: { minWidth: TOUCH_TARGET },
});
