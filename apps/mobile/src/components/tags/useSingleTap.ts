import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT_POINTS = 24;

function singleTapGuard() {
  let last = { x: 0, y: 0, at: -Infinity };
  return (action: () => void) => (event?: GestureResponderEvent) => {
    // A keyboard's press has no place.
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const at = performance.now();
    const sameSpot = x > 0 && Math.hypot(x - last.x, y - last.y) < SAME_SPOT_POINTS;
    if (sameSpot && at - last.at < DOUBLE_TAP_MS) return;
    last = { x, y, at };
    action();
  };
}

/** For controls that take each other's place: wraps their actions, so that a double tap's second half does nothing. */
export const useSingleTap = () => useState(singleTapGuard)[0];
