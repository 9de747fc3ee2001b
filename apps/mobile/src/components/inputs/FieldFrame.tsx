import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { ErrorText } from '../feedback/announcements';
import { Text } from '../kit/Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** The box that a field's value sits in. */
export function useFieldBox({ focused = false, invalid = false } = {}) {
  const { field, fieldOutline, accent, tones } = useColors();
  const borderColor = invalid ? tones.error.text : focused ? accent : fieldOutline;
  return [
    styles.box,
    { backgroundColor: field, borderColor },
    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <ErrorText key={error}>{error}</ErrorText>
      ) : (
        hint !== undefined && (
          <Text variant="detail" ink="second">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: 48,
    borderWidth: 1,
    borderRadius: radius.field,
    paddingLeft: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
