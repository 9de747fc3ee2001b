import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT_POINTS = 24;

const NO_TAP = { x: 0, y: 0, at: -Infinity };
type Tap = typeof NO_TAP;
type Guard = (action: () => void) => (event?: GestureResponderEvent) => void;

function tapOf(event?: GestureResponderEvent): Tap {
  // A keyboard's press has no place.
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return { x, y, at: performance.now() };
}

const repeats = ({ x, y, at }: Tap, first: Tap) =>
  x > 0 && Math.hypot(x - first.x, y - first.y) < SAME_SPOT_POINTS && at - first.at < DOUBLE_TAP_MS;

let latest = NO_TAP;

export function noteTap(event: GestureResponderEvent): void {
  latest = tapOf(event);
}

function singleTapGuard(): Guard {
  let last = NO_TAP;
  return (action) => (event) => {
    const tap = tapOf(event);
    if (repeats(tap, last)) return;
    last = tap;
    action();
  };
}

function openingTapGuard(): Guard {
  const opening = latest;
  return (action) => (event) => {
    if (!repeats(tapOf(event), opening)) action();
  };
}

/** For controls that take each other's place: wraps their actions, so that a double tap's second half does nothing. */
export const useSingleTap = (): Guard => useState(singleTapGuard)[0];

/** The same for controls that a tap has just brought up, and that may then be tapped as fast as the user likes. */
export const useFreshTap = (): Guard => useState(openingTapGuard)[0];
