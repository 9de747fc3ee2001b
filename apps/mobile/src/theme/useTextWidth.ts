import { useWindowDimensions, type DimensionValue } from 'react-native';

/** A width that grows with the reader's text size. */
export const useTextWidth = (points: number): DimensionValue => points * useWindowDimensions().fontScale;
