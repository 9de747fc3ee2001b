import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { noteUse } from '../../core/in-use';
import { noteTap } from './double-taps';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows a press, and fades when disabled. */
export function Tappable({ style, role = 'button', disabled, onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        // A keyboard or a screen reader presses without a touch.
        noteUse();
        noteTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
