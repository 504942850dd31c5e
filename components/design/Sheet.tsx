import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, WIDTH } from '@/constants/spacing';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { useBorrowedFocus } from '@/hooks/use-keyboard-focus';
import type { SheetControl } from '@/hooks/use-sheet';
import { useWords } from '@/hooks/use-words';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row } from './Stack';

interface Props {
  control: Pick<SheetControl, 'isOpen' | 'close'> & Partial<SheetControl>;
  title: string;
  /** For a list that scrolls by itself: the sheet keeps one height however long the list is. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in the middle of a desk. */
export function Sheet(props: Props): ReactNode {
  const { control, title } = props;
  const { reducesMotion } = useAppearance();
  // Only iOS needs a closed modal mounted, to report that it has left the screen.
  if (!control.isOpen && Platform.OS !== 'ios') return null;

  return (
    <Modal
      visible={control.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // In a browser, a modal holds the focus and hears Escape only once its animation has ended.
      animationType={reducesMotion || Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={control.close}
      onDismiss={control.onGone}
    >
      <SheetCard {...props} />
    </Modal>
  );
}

function SheetCard({ control, title, holdsList, children }: Props): ReactNode {
  const { isDesk } = useAppearance();
  const { scrim, sheet, divider } = usePalette();
  const insets = useSafeAreaInsets();
  const focusRef = useBorrowedFocus();
  const { t } = useWords();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, isDesk && styles.deskStage, { paddingTop: insets.top + SPACE.xl }]}
    >
      {/* Not a Pressable, which would be a stop for the keyboard. */}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          event.preventDefault();
          control.close();
        }}
      />
      <View
        ref={focusRef}
        onAccessibilityEscape={control.close}
        style={[
          styles.card,
          isDesk ? styles.floating : { paddingBottom: insets.bottom },
          holdsList && styles.tall,
          { backgroundColor: sheet, borderColor: divider },
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="cardTitle" heading={2} style={styles.title}>
            {title}
          </AppText>
          <RoundButton
            icon="close"
            tone="plain"
            label={t('common.close')}
            onPress={control.close}
          />
        </Row>
        {holdsList ? (
          children
        ) : (
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  deskStage: { justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDTH.sheet,
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    overflow: 'hidden',
  },
  floating: { marginBottom: SPACE.xl, borderRadius: RADIUS.feature, borderWidth: 1 },
  tall: { height: 680 },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
});
