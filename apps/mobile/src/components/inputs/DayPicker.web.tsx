import { useState } from 'react';
import { View } from 'react-native';
import { space } from '../../theme/tokens';
import { useColors, useIsDark } from '../../theme/useColors';
import type { DayPickerProps } from './day-picker-props';
import { useFieldBox } from './FieldFrame';

export function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps) {
  const [focused, setFocused] = useState(false);
  const theme = { color: useColors().text, colorScheme: useIsDark() ? 'dark' : 'light' };
  return (
    <View style={useFieldBox({ focused })}>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={earliest}
        max={latest ?? '2999-12-31'}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...input, ...theme }}
      />
    </View>
  );
}

const input = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: `0 ${space.m}px 0 0`,
  border: 0,
  background: 'none',
  font: '500 16px system-ui, Roboto, sans-serif',
};
