import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '../../theme/tokens';
import { useSurface } from './Card';
import { Text } from './Text';

export function SectionCaption({ children }: { children: string }) {
  return (
    <Text variant="label" ink="second" role="heading" aria-level={2} style={styles.caption}>
      {children}
    </Text>
  );
}

/** Rows in one card with rules between them, under an optional caption. */
export function RowGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  const surface = useSurface();
  return (
    <View style={styles.section}>
      {caption !== undefined && <SectionCaption>{caption}</SectionCaption>}
      <View style={[styles.group, surface]}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={isValidElement(row) ? row.key : index}
            style={index > 0 && { borderTopWidth: 1, borderColor: surface.borderColor }}
          >
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  caption: { textTransform: 'uppercase', letterSpacing: 0.5, marginTop: space.xs },
  group: { borderRadius: radius.block, ...shadow.row },
});
