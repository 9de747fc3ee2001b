import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { noteUse } from '../../core/in-use';
import { space } from '../../theme/tokens';
import { useColors, useIsDark } from '../../theme/useColors';
import { useFieldBox } from './FieldFrame';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input in its box, with no visible label. */
export function TextBox({
  label,
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...rest
}: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  const { text, thirdText } = useColors();
  return (
    <View style={useFieldBox({ focused, invalid })}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={thirdText}
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        {...rest}
        style={[styles.input, { color: text }, style]}
        onChangeText={(typed) => {
          noteUse();
          onChangeText?.(typed);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    fontWeight: '500',
    paddingVertical: space.m,
    paddingLeft: 0,
    paddingRight: space.m,
  },
});
