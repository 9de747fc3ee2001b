import type { Cents } from '@bank/contract/money';
import { StyleSheet, View } from 'react-native';
import type { Share } from '../../features/tags/domain/split';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { tagTone } from '../tags/tag-looks';

/** The parts side by side, in their tags' colors. */
export function SplitBar({ shares, whole }: { shares: Pick<Share, 'tag' | 'part'>[]; whole: Cents }) {
  const { tones, outline } = useColors();
  const left = shares.reduce<number>((rest, { part = 0 }) => rest - part, whole);
  return (
    <View aria-hidden style={styles.bar}>
      {shares.map(({ tag, part }) =>
        part ? (
          <View
            key={tag.name}
            style={[styles.part, { flexGrow: part, backgroundColor: tones[tagTone(tag.color)].text }]}
          />
        ) : null,
      )}
      {left > 0 && <View style={[styles.part, { flexGrow: left, backgroundColor: outline }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  part: { height: 10, minWidth: 3, borderRadius: radius.pill },
});
