import type { TagColor } from '@bank/contract/tags';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { tagTone } from './tag-looks';

/** A legend's mark. It is hollow for what has no tag. */
export function TagDot({ color }: { color?: TagColor }) {
  const { tones, fieldOutline } = useColors();
  const fill = color && tones[tagTone(color)].text;
  return <View style={[styles.dot, { backgroundColor: fill, borderColor: fill ?? fieldOutline }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 } });
