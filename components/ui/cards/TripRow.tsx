import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LineIcon } from '@/components/design/LineIcon';
import { RoundButton } from '@/components/design/RoundButton';
import { Touchable } from '@/components/design/Touchable';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { useSwipeAway } from '@/hooks/use-swipe-away';
import { useWords } from '@/hooks/use-words';
import { routeName } from '@/lib/i18n/trip-words';
import type { Trip } from '@/lib/trips/trip';
import { TripCard } from './TripCard';

interface Props {
  trip: Trip;
  onOpen(trip: Trip): void;
  /** Tells whether the trip is gone. */
  onDelete(trip: Trip): Promise<boolean>;
  /** For a screen reader, with which five seconds are too few to find Undo. */
  onAskToDelete(trip: Trip): void;
}

/** A trip's card in the list. It is deleted by a swipe, by a screen reader's action, or at a desk by a button. */
export const TripRow = memo(function TripRow({
  trip,
  onOpen,
  onDelete,
  onAskToDelete,
}: Props): ReactNode {
  const { isDesk } = useAppearance();
  const { dangerFill } = usePalette();
  const { t } = useWords();
  const remove = (): Promise<boolean> => onDelete(trip);
  const { gesture, offset, isMoving } = useSwipeAway(`swipe-${trip.id}`, remove);

  // Were the outer view flattened at rest, iOS would create it mid-swipe and cancel the touch.
  return (
    <View collapsable={false} style={[styles.row, isMoving && styles.clipped]}>
      {isMoving && (
        <View style={[StyleSheet.absoluteFill, styles.underside, { backgroundColor: dangerFill }]}>
          <LineIcon name="delete" tone="onFill" size={26} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX: offset }] }]}>
          <Touchable
            testID="trip-row"
            style={styles.row}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onAskToDelete(trip)
            }
            // A drag with a mouse ends in a click.
            onPress={() => !isMoving && onOpen(trip)}
          >
            <TripCard trip={trip} hasCornerButton={isDesk} />
          </Touchable>
          {isDesk && (
            <View style={styles.corner}>
              <RoundButton
                icon="delete"
                tone="onFill"
                label={`${t('common.delete')}: ${trip.label || routeName(trip)}`}
                onPress={() => !isMoving && remove()}
                ignoresSecondTap
                testID="trip-delete"
              />
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, borderRadius: RADIUS.feature },
  clipped: { overflow: 'hidden' },
  underside: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACE.xxl },
  corner: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
