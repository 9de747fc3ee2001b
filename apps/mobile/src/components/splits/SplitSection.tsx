import type { Cents } from '@bank/contract/money';
import { isSplit, partOf, untaggedRest } from '@bank/contract/parts';
import type { TagColor } from '@bank/contract/tags';
import { isCounted } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShownTags } from '../../features/tags/application/row-tags';
import { percentOf, sizeOf } from '../../features/tags/domain/split';
import { radius, space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { useSurface } from '../kit/Card';
import { Money } from '../kit/Money';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';
import { TagDot } from '../tags/TagDot';
import { SplitBar } from './SplitBar';

function Part({ name, color, part, whole }: { name: string; color?: TagColor; part: Cents; whole: Cents }) {
  const { t } = useTranslation();
  return (
    <SideBySide beside={<Money amount={part} />}>
      <View style={styles.name}>
        <TagDot color={color} />
        <Text style={styles.shrinking}>{name}</Text>
        <Text variant="caption" ink="second">
          {t('splits.percent', { value: Math.round(percentOf(part, whole)) })}
        </Text>
      </View>
    </SideBySide>
  );
}

/** How a transaction is shared between its tags, or the way to share it. */
export function SplitSection({ row: stored }: { row: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const surface = useSurface();
  const row: Transaction = { ...stored, tags: useShownTags(stored) };
  if (!isCounted(row)) return null;
  const opener = (
    <Button
      compact
      needsConnection
      variant="link"
      icon="pie-chart-outline"
      label={t(isSplit(row) ? 'splits.edit' : 'splits.start')}
      onPress={() => navigation.navigate('Split', { transactionId: row.id })}
      style={styles.opener}
    />
  );
  if (!isSplit(row)) return opener;
  const whole = sizeOf(row);
  const rest = untaggedRest(row);
  const shares = row.tags.map((tag) => ({ tag, part: partOf(tag) }));
  return (
    <View role="group" aria-label={t('splits.title')} style={[styles.card, surface]}>
      <SplitBar shares={shares} whole={whole} />
      {shares.map(({ tag, part = whole }) => (
        <Part key={tag.id} name={tag.name} color={tag.color} part={part} whole={whole} />
      ))}
      {rest > 0 && <Part name={t('splits.untagged')} part={rest} whole={whole} />}
      {row.partsShrunk && (
        <Text variant="detail" ink="warning">
          {t('splits.shrunk')}
        </Text>
      )}
      {opener}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.block, padding: 14, gap: 10 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  shrinking: { flexShrink: 1 },
  opener: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -10 },
});
