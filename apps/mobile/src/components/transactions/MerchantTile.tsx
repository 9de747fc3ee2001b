import { merchantOf } from '@bank/contract/merchants';
import { isDebit } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { StyleSheet, View } from 'react-native';
import { useShownTags } from '../../features/tags/application/row-tags';
import type { Tone } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';
import { tagTone } from '../tags/tag-looks';

export function InitialTile({
  name,
  tone = 'neutral',
  size = 36,
}: {
  name: string;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useColors().tones[tone].tint;
  const initial = /[\p{L}\p{N}]/u.exec(name.toUpperCase())?.[0];
  if (!initial) return <IconTile round name="receipt-outline" tone={tone} size={size} />;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        ink={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.42) }}
      >
        {initial}
      </Text>
    </View>
  );
}

/** A merchant's initial in the color of the row's first tag, or an icon where there is no merchant. */
export function MerchantTile({ row, size }: { row: Transaction; size?: number }) {
  const [tag] = useShownTags(row);
  if (row.reversalOf) return <IconTile round name="arrow-undo-outline" tone="neutral" size={size} />;
  if (row.isOpening) return <IconTile round name="flag-outline" tone="neutral" size={size} />;
  if (row.isTransfer) return <IconTile round name="swap-horizontal" tone="purple" size={size} />;
  const tone = tag ? tagTone(tag.color) : isDebit(row) ? 'neutral' : 'success';
  return <InitialTile name={merchantOf(row)} tone={tone} size={size} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
