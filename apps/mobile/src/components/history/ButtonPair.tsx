import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Buttons that share a line, and stack when large text leaves no room. */
export function ButtonPair({ children }: { children: ReactNode }) {
  return (
    <View style={styles.line}>
      {Children.map(children, (button) => (
        <View style={styles.button}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
