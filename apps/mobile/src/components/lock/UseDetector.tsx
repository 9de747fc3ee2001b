import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { holdInUse, noteUse } from '../../core/in-use';

/** A screen reader keeps its gestures from the app, so listening counts as reading does. */
function useHoldForScreenReader(): void {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((found) => found && setOn(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  useEffect(() => (isOn ? holdInUse() : undefined), [isOn]);
}

/** Tells the lock of every touch inside it, and takes none. */
export function UseDetector({ children }: { children: ReactNode }) {
  useHoldForScreenReader();
  return (
    <View style={styles.fill} onTouchStart={noteUse} onTouchMove={noteUse}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
