import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextStyle } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Inert } from '../layout/Inert';

interface Props {
  value: string;
  length: number;
  /** Shows dots, and never hands the digits to a text field. */
  secret?: boolean;
  invalid?: boolean;
  /** With this the system keyboard types the code. Without it the boxes only show `value`. */
  input?: { label: string; onChange: (digits: string) => void };
}

/**
 * The library's boxes keep their own value, cut a pasted code to one digit, and throw on some keys.
 * So they only draw, and one field laid over them takes typing, pasting and autofill.
 */
export function CodeBoxes({ value, length, secret, invalid, input }: Props) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const lit = value.length + (focused ? 1 : 0);
  const outlines = Array.from({ length }, (_, index) =>
    invalid ? colors.tones.error.text : index < lit ? colors.accent : colors.fieldOutline,
  );
  const box: TextStyle = {
    ...styles.box,
    color: colors.text,
    backgroundColor: colors.field,
    ...(secret && styles.dot),
  };
  return (
    <View>
      <Inert>
        <OtpTextInput
          key={value}
          disabled
          defaultValue={secret ? '●'.repeat(value.length) : value}
          inputCount={length}
          tintColor={outlines}
          offTintColor={outlines}
          containerStyle={styles.row}
          textInputStyle={box}
          maxFontSizeMultiplier={1.4}
        />
      </Inert>
      {input && (
        <TextInput
          aria-label={input.label}
          value={value}
          onChangeText={(typed) =>
            input.onChange(typed.normalize('NFKC').replace(/\D/g, '').slice(0, length))
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.overlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.s },
  box: {
    width: 52,
    minWidth: 0,
    flexShrink: 1,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.button,
    fontWeight: '800',
  },
  dot: { fontSize: 28 },
  // Not quite invisible, or iOS would neither hit-test it nor offer Paste.
  overlay: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
