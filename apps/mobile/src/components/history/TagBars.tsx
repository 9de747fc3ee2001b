import { cents, magnitude, toCents } from '@bank/contract/money';
import type { TagTotal } from '@bank/contract/wire/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Money } from '../kit/Money';
import { RowGroup } from '../kit/RowGroup';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { tagTone } from '../tags/tag-looks';
import { SpendingChange } from './SpendingChange';

interface Props {
  totals: TagTotal[];
  /** Those of the period before. */
  earlier: TagTotal[] | undefined;
  onOpen: (tagId: string | null) => void;
}

/** Each bar is drawn against the longest, not as a share of a whole: a row can count under two tags. */
export function TagBars({ totals, earlier, onOpen }: Props) {
  const { t } = useTranslation();
  const { tones } = useColors();
  const longest = Math.max(1, ...totals.map(({ spent }) => toCents(spent)));
  const spentBefore = new Map(earlier?.map(({ tagId, spent }) => [tagId, toCents(spent)]));
  return (
    <RowGroup caption={t('history.spending.byTag')}>
      {totals.map(({ tagId, tag, count, spent }) => {
        const amount = toCents(spent);
        const before = spentBefore.get(tagId) ?? 0;
        const { text, tint } = tones[tag ? tagTone(tag.color) : 'neutral'];
        return (
          <Tappable key={tagId} onPress={() => onOpen(tagId)} style={styles.row}>
            <SideBySide beside={<Money signed={amount < 0} amount={magnitude(amount)} />}>
              <Text variant="row">{tag?.name ?? t('history.filters.untagged')}</Text>
            </SideBySide>
            <View aria-hidden style={[styles.track, { backgroundColor: tint }]}>
              {amount > 0 && (
                <View
                  style={[styles.fill, { width: `${(100 * amount) / longest}%`, backgroundColor: text }]}
                />
              )}
            </View>
            <SideBySide
              beside={amount >= 0 && before > 0 && <SpendingChange change={cents(amount - before)} />}
            >
              <Text variant="caption" ink="second">
                {t('history.count', { count })}
              </Text>
            </SideBySide>
          </Tappable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: space.m, gap: 5 },
  track: { height: 6, borderRadius: radius.pill },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
