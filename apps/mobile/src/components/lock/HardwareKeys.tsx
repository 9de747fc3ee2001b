import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface HardwareKeysProps {
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** A phone sends a keyboard's keys only to a text field, so this one listens, unseen and with no soft keyboard. */
export function HardwareKeys({ onDigit, onErase }: HardwareKeysProps) {
  const field = useRef<TextInput>(null);
  const seen = useRef(0);
  const read = (text: string) => {
    if (text.length < seen.current) onErase();
    for (const key of text.slice(seen.current)) onDigit(key);
    seen.current = text.length;
  };
  return (
    <TextInput
      ref={field}
      testID="hardware-keys"
      aria-hidden
      autoFocus
      secureTextEntry
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      autoComplete="off"
      importantForAutofill="no"
      // Not `inputMode`, which turns the soft keyboard back on.
      keyboardType="number-pad"
      onChangeText={read}
      // Otherwise Tab could walk into the screens that the lock hides.
      onBlur={() => field.current?.focus()}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
