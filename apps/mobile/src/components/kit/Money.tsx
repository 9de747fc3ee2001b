import { formatMoney, type Cents } from '@bank/contract/money';
import { StyleSheet } from 'react-native';
import { Text, type Props as TextProps } from './Text';

interface Props extends TextProps {
  amount: Cents;
  /** For a transaction: a credit gets a plus and turns green. */
  signed?: boolean;
}

/** The one way that money is shown. */
export function Money({ amount, signed, variant = 'row', ink, style, ...rest }: Props) {
  return (
    <Text
      {...rest}
      variant={variant}
      ink={ink ?? (signed && amount > 0 ? 'success' : 'main')}
      style={[styles.figures, style]}
    >
      {formatMoney(amount, { signed })}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
