import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from './Text';

/** A label and its value, as a line of a `RowGroup`. */
export function FactRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text variant="detail" ink="second" style={styles.label}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="row" selectable style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gutter,
  },
  label: { flexShrink: 1 },
  value: { flex: 1, minWidth: '40%', textAlign: 'right' },
});
