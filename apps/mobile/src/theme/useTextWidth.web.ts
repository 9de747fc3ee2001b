import type { DimensionValue } from 'react-native';

const POINTS_PER_REM = 16;

/** A browser reports no font scale, and takes CSS units. */
export const useTextWidth = (points: number) => `${points / POINTS_PER_REM}rem` as DimensionValue;
