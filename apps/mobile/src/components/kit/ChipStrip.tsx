import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

const Reveal = createContext<(right: number) => void>(() => undefined);

interface Props {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ label, role = 'group', children }: Props) {
  const strip = useRef<ScrollView>(null);
  const seen = useRef({ x: 0, width: Infinity });
  const reveal = useCallback((right: number) => {
    const x = right + space.gutter - seen.current.width;
    if (x > seen.current.x) strip.current?.scrollTo({ x });
  }, []);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        seen.current.x = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => {
        seen.current.width = nativeEvent.layout.width;
      }}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Scrolls a chip of the strip into view as it is switched on, which words in the search can do. */
export function InView({ when, children }: { when: boolean; children: ReactNode }) {
  const reveal = useContext(Reveal);
  const chip = useRef<View>(null);
  useEffect(() => {
    if (when) chip.current?.measure((x, _, width) => reveal(x + width));
  }, [when, reveal]);
  return (
    <View ref={chip} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, and a chip's touch target is taller than the chip.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -5 },
  chips: { paddingHorizontal: space.gutter, gap: space.s },
});
