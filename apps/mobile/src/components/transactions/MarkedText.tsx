import { Text as NativeText } from 'react-native';
import type { Piece } from '../../features/transactions/domain/match-reasons';
import { useColors } from '../../theme/useColors';
import { Text, type Props as TextProps } from '../kit/Text';

/** Text with the pieces that a search matched picked out, by weight as well as color. */
export function MarkedText({ pieces, ...rest }: TextProps & { pieces: Piece[] }) {
  const { text: color, tones } = useColors();
  const mark = { color, backgroundColor: tones.warning.tint, fontWeight: '800' } as const;
  return (
    <Text {...rest}>
      {pieces.map(({ text, matched }, index) =>
        matched ? (
          <NativeText key={index} style={mark}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
