import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { usePullToRefresh } from '../feedback/refreshing';

/** The dock with its raised circle, measured from the safe area. */
const DOCK_CLEARANCE = 104;

/** How much of the screen's foot the home bar takes, and the dock on a tab. */
export function useBottomClearance(): number {
  const onTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (onTab ? DOCK_CLEARANCE : 0);
}

interface Props {
  /** Stays at the top. A screen without one keeps clear of the status bar itself. */
  header?: ReactNode;
  children: ReactNode;
  /** False when the content is a list or fills the screen, and looks after its own padding. */
  scrolls?: boolean;
  centered?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** Every screen's frame. It stays clear of the bars, the dock and the keyboard on both platforms. */
export function Screen({ header, children, scrolls = true, centered, onRefresh }: Props) {
  const { top } = useSafeAreaInsets();
  const padding = {
    paddingTop: space.gutter + (header ? 0 : top),
    paddingBottom: space.gutter + useBottomClearance(),
  };
  const refreshControl = usePullToRefresh(onRefresh);
  // On iOS, padding alone leaves a multi-line field under the keyboard. The scroll view's own inset follows the caret.
  const followsCaret = scrolls && Platform.OS === 'ios';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!followsCaret}
      style={[styles.fill, { backgroundColor: useColors().page }]}
    >
      {header}
      {scrolls ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets={followsCaret}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, padding, centered && styles.centered]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, gap: space.gutter },
  centered: { justifyContent: 'center' },
});
