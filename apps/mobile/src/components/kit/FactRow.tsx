import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { useTextWidth } from '../../theme/useTextWidth';
import { Text } from './Text';

/** With less room than this, the value moves under its label. */
const LONG_WORD_POINTS = 130;

/** A label and its value, as a line of a `RowGroup`. */
export function FactRow({ label, children }: { label: string; children: ReactNode }) {
  const flexBasis = useTextWidth(LONG_WORD_POINTS);
  return (
    <View style={styles.row}>
      <Text variant="detail" ink="second">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="row" selectable style={[styles.value, { flexBasis }]}>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.gutter,
  },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
