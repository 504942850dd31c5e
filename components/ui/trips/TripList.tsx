import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TripRow } from '@/components/ui/cards/TripRow';
import { useGutter } from '@/components/ui/common/Gutter';
import { SPACE } from '@/constants/spacing';
import { useAppState } from '@/hooks/use-app-state';
import { useAppearance } from '@/hooks/use-appearance';
import { useTripCommands } from '@/hooks/use-trip-commands';
import type { Trip } from '@/lib/trips/trip';

interface Props {
  trips: readonly Trip[];
  /** Scrolls away above the first card. */
  header: ReactElement;
}

export function TripList({ trips, header }: Props): ReactNode {
  const navigation = useNavigation();
  const { remove, askAndRemove } = useTripCommands();
  const columns = useAppearance().isDesk ? 2 : 1;
  const gutter = useGutter({ isWide: true });
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;

  // A trip just saved, or a new search, starts at the top.
  const list = useRef<FlatList<Trip>>(null);
  const isScrolled = useRef(false);
  const newestId = useAppState((state) => state.trips[0]?.id);
  const filter = useAppState((state) => state.filter);
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId, filter]);

  const open = ({ id }: Trip): void => navigation.navigate('TripDetail', { id });
  const removeOne = (trip: Trip): Promise<boolean> => remove([trip]);
  const askAboutOne = (trip: Trip): Promise<boolean> => askAndRemove([trip]);

  return (
    <GestureHandlerRootView>
      <FlatList
        ref={list}
        key={columns}
        testID="trip-list"
        data={trips}
        numColumns={columns}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, columns > 1 && styles.half]}>
            <TripRow trip={item} onOpen={open} onDelete={removeOne} onAskToDelete={askAboutOne} />
          </View>
        )}
        onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
        ListHeaderComponent={header}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={4}
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll would count as a drag, and take the focus out of the search.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        columnWrapperStyle={columns > 1 && styles.pair}
        contentContainerStyle={[gutter, { paddingBottom }]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACE.md / 2 },
  half: { width: '50%', paddingHorizontal: SPACE.md / 2 },
  pair: { marginHorizontal: -SPACE.md / 2 },
});
