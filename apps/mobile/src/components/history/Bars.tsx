import { magnitude, toCents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Money } from '../kit/Money';
import { RowGroup } from '../kit/RowGroup';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export interface Bar {
  key: string;
  label: string;
  count: number;
  /** Negative when more came in than went out. */
  spent: string;
  tone: Tone;
  onPress: () => void;
}

/** Each bar is drawn against the longest, not as a share of a whole: a row can count under two tags. */
export function Bars({ caption, bars }: { caption: string; bars: Bar[] }) {
  const { t } = useTranslation();
  const { tones } = useColors();
  const longest = Math.max(1, ...bars.map(({ spent }) => toCents(spent)));
  return (
    <RowGroup caption={caption}>
      {bars.map(({ key, label, count, spent, tone, onPress }) => {
        const amount = toCents(spent);
        return (
          <Tappable key={key} onPress={onPress} style={styles.row}>
            <View style={styles.words}>
              <Text variant="row" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" ink="second" style={styles.count}>
                {t('history.count', { count })}
              </Text>
              <Money signed={amount < 0} amount={magnitude(amount)} />
            </View>
            <View aria-hidden style={[styles.track, { backgroundColor: tones[tone].tint }]}>
              {amount > 0 && (
                <View
                  style={[
                    styles.fill,
                    { width: `${(100 * amount) / longest}%`, backgroundColor: tones[tone].text },
                  ]}
                />
              )}
            </View>
          </Tappable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 14, paddingVertical: space.m, gap: space.s },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  label: { flexShrink: 1 },
  count: { flexGrow: 1 },
  track: { height: 8, borderRadius: radius.pill },
  fill: { height: 8, minWidth: 8, borderRadius: radius.pill },
});
