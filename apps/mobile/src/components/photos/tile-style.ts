import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/tokens';

const SIDE = 72;

/** The shape that a thumbnail, its placeholder and the Add tile share. */
export const tile = StyleSheet.create({
  column: { minWidth: SIDE, alignItems: 'center', gap: space.xs },
  square: {
    width: SIDE,
    height: SIDE,
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
