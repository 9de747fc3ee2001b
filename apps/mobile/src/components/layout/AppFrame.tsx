import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { restoreAppearance, useAppearance, useColors, useIsDark } from '../../theme/useColors';

/** Paints the page, and keeps the app a phone-width column in a wide window. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { page, outline } = useColors();
  const ready = useAppearance() !== undefined;
  useEffect(() => void restoreAppearance(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <View style={[styles.window, { backgroundColor: page }]}>
      <StatusBar style={useIsDark() ? 'light' : 'dark'} />
      <View role="main" style={[styles.column, { boxShadow: `0 0 0 1px ${outline}` }]}>
        {ready && children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 460, overflow: 'hidden' },
});
