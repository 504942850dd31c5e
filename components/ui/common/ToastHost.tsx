import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText } from '@/components/design/AppText';
import { LineIcon } from '@/components/design/LineIcon';
import { Panel } from '@/components/design/Panel';
import { Split } from '@/components/design/Split';
import { Row, Stack } from '@/components/design/Stack';
import { TextButton } from '@/components/design/TextButton';
import { CONTROL_HEIGHT, SPACE, WIDTH } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import type { Message } from '@/hooks/use-feedback';
import { useBorrowedFocus } from '@/hooks/use-keyboard-focus';
import { useWords } from '@/hooks/use-words';
import { dotted } from '@/lib/i18n/format';

/** Clears the tab bar, or a page's footer. */
const CLEARANCE = 88;

// The library keeps a hidden toast mounted, where a keyboard could still reach its Undo.
const CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => (
    <View role="status" style={styles.region}>
      {isVisible && <ToastCard {...(props as Message)} />}
    </View>
  ),
};

export function ToastHost(): ReactNode {
  const { reducesMotion } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + CLEARANCE}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: reducesMotion ? 0 : 160 }}
    />
  );
}

function ToastCard({ kind, text, detail, onUndo }: Message): ReactNode {
  useAnnouncement(dotted(text, detail));
  return (
    <Panel fill="toast" testID={`toast-${kind}`} style={[styles.card, !onUndo && styles.passive]}>
      <Split shares={[1, 0]} align="center">
        <Row>
          {kind === 'working' ? <Spinner /> : <LineIcon name={kind} tone="onFill" size={20} />}
          <Stack gap="none" fills style={styles.words}>
            <AppText variant={detail ? 'label' : 'supporting'} tone="onFill">
              {text}
            </AppText>
            {detail && (
              <AppText variant="caption" tone="onFill">
                {detail}
              </AppText>
            )}
          </Stack>
        </Row>
        {onUndo && <UndoButton onPress={onUndo} />}
      </Split>
    </Panel>
  );
}

function Spinner(): ReactNode {
  return <ActivityIndicator aria-hidden color={usePalette().onFill} />;
}

/** Takes the focus, since five seconds are too few to reach it by Tab. */
function UndoButton({ onPress }: { onPress(): void }): ReactNode {
  const focusRef = useBorrowedFocus();
  const { t } = useWords();

  // Chrome takes the first tap after a quick swipe for the end of a fling, and sends no click.
  function pressByTouch(event: GestureResponderEvent): void {
    event.preventDefault();
    onPress();
  }

  return (
    <View ref={focusRef} onTouchEnd={Platform.OS === 'web' ? pressByTouch : undefined}>
      <TextButton
        label={t('common.undo')}
        tone="onToast"
        cancelable={false}
        onPress={onPress}
        testID="undo"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    width: '100%',
    maxWidth: WIDTH.sheet,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  card: { justifyContent: 'center', minHeight: CONTROL_HEIGHT, paddingVertical: SPACE.xs },
  passive: { pointerEvents: 'none' },
  words: { paddingVertical: SPACE.sm },
});
