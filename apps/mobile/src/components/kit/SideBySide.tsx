import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType } from 'react-native';
import { useTextWidth } from '../../theme/useTextWidth';

const LONG_WORD_POINTS = 100;

interface Props {
  children: ReactNode;
  beside: ReactNode;
  align?: FlexAlignType;
}

/** Words with an amount or a control beside them, which moves under them before a word would have to split. */
export function SideBySide({ children, beside, align = 'center' }: Props) {
  const flexBasis = useTextWidth(LONG_WORD_POINTS);
  return (
    <View style={[styles.line, { alignItems: align }]}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {beside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  // Not `flexShrink`: on a phone, Yoga ignores the basis of a lone child that both grows and shrinks.
  words: { flexGrow: 1, maxWidth: '100%', gap: 1 },
});
