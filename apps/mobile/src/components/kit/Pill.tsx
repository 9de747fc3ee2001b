import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

/** A status in a word or two. */
export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.pill, { backgroundColor: useColors().tones[tone].tint }]}>
      <Text variant="tiny" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: 8, paddingVertical: 3, flexShrink: 1 },
});
