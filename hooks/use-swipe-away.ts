import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { WIDTH } from '@/constants/spacing';
import { useAppearance } from './use-appearance';

interface Swipe {
  gesture: PanGesture;
  /** How far the card has moved: zero or less. */
  offset: Animated.Value;
  isMoving: boolean;
}

/** A finger that strays this far has chosen between swiping and scrolling. */
const SLOP = 12;
const FAR_ENOUGH = 96;

/** A swipe to the left. The card slides back unless `onSwiped` reports that it is gone. */
export function useSwipeAway(testId: string, onSwiped: () => Promise<boolean>): Swipe {
  const { reducesMotion } = useAppearance();
  const [offset] = useState(() => new Animated.Value(0));
  const [isMoving, setMoving] = useState(false);

  function slideTo(toValue: number, then?: () => void): void {
    const motion = { duration: reducesMotion ? 0 : 160, useNativeDriver: Platform.OS !== 'web' };
    Animated.timing(offset, { toValue, ...motion }).start(then);
  }

  async function release(isFarEnough: boolean): Promise<void> {
    if (isFarEnough) slideTo(-WIDTH.column);
    const isGone = isFarEnough && (await onSwiped());
    if (!isGone) slideTo(0, () => setMoving(false));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testId)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setMoving(true))
    .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
    .onEnd(
      ({ translationX }, isComplete) => void release(isComplete && -translationX > FAR_ENOUGH),
    );

  return { gesture, offset, isMoving };
}
