import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

/** Chips that wrap. */
export const ChipRow = (props: ViewProps) => <View {...props} style={styles.chips} />;

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: 2 },
});
