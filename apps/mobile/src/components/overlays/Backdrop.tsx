import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/useColors';
import { useAnnouncement } from '../feedback/announcements';
import { useFreshTap } from '../kit/double-taps';

/** Dims the app behind a sheet or dialog, and keeps that clear of the keyboard. */
export function Backdrop({
  title,
  onPress,
  style,
  children,
}: {
  /** A screen reader says it, since a phone does not know that a dialog has opened. */
  title: string;
  onPress: () => void;
  style: ViewStyle;
  children: ReactNode;
}) {
  useAnnouncement(title);
  const freshTap = useFreshTap();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onPress}
      style={[styles.fill, { backgroundColor: useColors().backdrop }, style]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={freshTap(onPress)} style={StyleSheet.absoluteFill} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
