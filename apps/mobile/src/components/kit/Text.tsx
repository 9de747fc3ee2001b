import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { typeScale } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export type Ink = Tone | 'main' | 'second' | 'third' | 'onAccent';

export function useInk(ink: Ink): string {
  const { text, secondText, thirdText, onAccent, tones } = useColors();
  const plain = { main: text, second: secondText, third: thirdText, onAccent };
  return ink in plain ? plain[ink as keyof typeof plain] : tones[ink as Tone].text;
}

export interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', ink = 'main', centered, style, ...rest }: Props) {
  const color = useInk(ink);
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      // Large type is readable already, and at full scale a balance would not fit on a line.
      maxFontSizeMultiplier={typeScale[variant].fontSize >= typeScale.title.fontSize ? 1.3 : undefined}
      {...rest}
      style={[typeScale[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
