import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/spacing';
import { useWords } from '@/hooks/use-words';
import { BlankSlate } from './BlankSlate';
import { Gutter } from './Gutter';

interface Props {
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Shows a way back when a screen throws. The store is above it, so the draft outlasts the crash. */
export class CrashGuard extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useWords();
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Gutter role="alert">
        <BlankSlate
          icon="warning"
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Gutter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.xxl },
});
