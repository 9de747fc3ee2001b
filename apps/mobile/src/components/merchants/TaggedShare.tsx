import { toCents } from '@bank/contract/money';
import type { Summary } from '@bank/contract/wire/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';

/** How much spending has no tag yet. It is as tall before the figures come as after. */
export function TaggedShare({ summary }: { summary: Summary | undefined }) {
  const { t } = useTranslation();
  const { text, tint } = useColors().tones.success;
  const left = toCents(summary?.byTag.find(({ tagId }) => tagId === null)?.spent ?? '0');
  const all = toCents(summary?.spentBeforeRefunds ?? '0');
  const percent = all > 0 ? Math.floor((100 * (all - left)) / all) : 0;
  return (
    <View accessible style={styles.share}>
      <Text variant="label" ink="second">
        {t('merchants.left')}
      </Text>
      {summary ? (
        <Money variant="hero" amount={left} />
      ) : (
        <Text variant="hero" ink="third">
          –
        </Text>
      )}
      <View style={[styles.track, { backgroundColor: tint }]}>
        <View style={[styles.fill, { backgroundColor: text, width: `${percent}%` }]} />
      </View>
      <Text variant="caption" ink="second">
        {all > 0 ? t('merchants.share', { percent }) : ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  share: { gap: 2 },
  track: { borderRadius: radius.pill, marginVertical: space.xs },
  fill: { height: 8, borderRadius: radius.pill },
});
