import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/design/Stack';
import { Notice } from '@/components/ui/common/Notice';
import { StorageNotices } from '@/components/ui/common/StorageNotices';
import { SPACE } from '@/constants/spacing';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { NothingShown } from './NothingShown';

/** What stands above the cards, or in their place. */
export function ListNotices({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const invalidCount = useAppState((state) => state.invalidTripCount);
  const isNearlyFull = useAppState((state) => state.isNearlyFull);
  const { t } = useWords();

  return (
    <Stack style={styles.notices}>
      <StorageNotices />
      {invalidCount > 0 && (
        <Notice tone="warning" text={t('trips.invalid', { count: invalidCount })} />
      )}
      {isNearlyFull && <Notice tone="warning" text={t('trips.nearlyFull')} />}
      {isEmpty && <NothingShown />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { paddingBottom: SPACE.xs },
});
