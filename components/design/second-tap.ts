import type { GestureResponderEvent } from 'react-native';

const SOON = 400;
const NEAR = 16;

let last = { time: -Infinity, x: NaN, y: NaN };

/** Notes a press, and tells whether it is the second half of a double tap. A key has no position, so never is. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  const before = last;
  last = { time: performance.now(), x: pageX || NaN, y: pageY || NaN };
  return last.time - before.time < SOON && Math.hypot(last.x - before.x, last.y - before.y) < NEAR;
}
