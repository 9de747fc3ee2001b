import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The fill and outline that every raised surface shares. */
export function useSurface() {
  const { card, outline } = useColors();
  return { backgroundColor: card, borderColor: outline, borderWidth: 1 };
}

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, useSurface(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.gutter, gap: space.m, ...shadow.card },
});
