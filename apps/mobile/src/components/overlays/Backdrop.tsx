import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/useColors';

/** Dims the app behind a sheet or dialog, and keeps that clear of the keyboard. */
export function Backdrop({
  onPress,
  style,
  children,
}: {
  onPress: () => void;
  style: ViewStyle;
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useColors().backdrop }, style]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
