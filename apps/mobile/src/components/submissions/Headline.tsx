import { formatMoney, toCents } from '@bank/contract/money';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/announcements';
import { IconTile } from '../kit/IconTile';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';
import type { Look } from '../movements/movement-looks';

/** The top of a review, an outcome or a receipt. */
export function Headline({
  icon,
  tone,
  title,
  amount,
  body,
}: Look & { title: string; amount: string; body?: string }) {
  useAnnouncement(title, formatMoney(toCents(amount)), body);
  return (
    <View role="status" style={styles.headline}>
      <IconTile round name={icon} tone={tone} size={72} />
      <Text variant="heading" centered>
        {title}
      </Text>
      <Money variant="hero" amount={toCents(amount)} />
      {body !== undefined && (
        <Text ink="second" centered>
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center', paddingTop: space.s, gap: space.s } });
