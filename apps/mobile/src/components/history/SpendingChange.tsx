import { formatMoney, magnitude, type Cents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { Text, type Props as TextProps } from '../kit/Text';

interface Props extends TextProps {
  change: Cents;
  /** The earlier period, in words. */
  against?: string;
}

/** How much more or less was spent than before. */
export function SpendingChange({ change, against, ...text }: Props) {
  const { t } = useTranslation();
  const direction = change === 0 ? 'same' : change > 0 ? 'more' : 'less';
  const amount = formatMoney(magnitude(change));
  return (
    <Text variant="caption" ink={direction === 'less' ? 'success' : 'second'} {...text}>
      {against
        ? t(`history.spending.against.${direction}`, { amount, against })
        : t(`history.spending.change.${direction}`, { amount })}
    </Text>
  );
}
