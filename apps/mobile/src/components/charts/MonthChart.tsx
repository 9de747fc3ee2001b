import { formatMoney, type Cents } from '@bank/contract/money';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../core/i18n/dates';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

const HEIGHT = 84;
const LEAST_BAR = 3;

interface Props {
  label: string;
  /** At most twelve, oldest first. A month is `YYYY-MM`, and has no amount until that is known. */
  months: { month: string; amount?: Cents }[];
  tone?: Tone;
  isSelected: (month: string) => boolean;
  onSelect: (month: string) => void;
}

/** A bar for each month. Negative amounts hang below the others' foot. */
export function MonthChart({ label, months, tone, isSelected, onSelect }: Props) {
  const { accent, tones, outline } = useColors();
  const amounts = months.map(({ amount }) => amount ?? 0);
  const lowest = Math.min(0, ...amounts);
  const pointsPerCent = HEIGHT / (Math.max(1, ...amounts) - lowest);
  const color = tone ? tones[tone].text : accent;
  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {months.map(({ month, amount: known }, index) => {
        const amount = known ?? 0;
        const selected = isSelected(month);
        const name = formatMonth(month);
        const bar = {
          height: Math.max(LEAST_BAR, Math.abs(amount) * pointsPerCent),
          marginBottom: (Math.min(0, amount) - lowest) * pointsPerCent,
          backgroundColor: amount === 0 ? outline : color,
          opacity: selected || amount === 0 ? 1 : 0.32,
        };
        return (
          <Tappable
            key={month}
            role="checkbox"
            aria-checked={selected}
            aria-label={known === undefined ? name : `${name}, ${formatMoney(known)}`}
            onPress={() => onSelect(month)}
            style={styles.month}
          >
            <View style={styles.plot}>{known !== undefined && <View style={[styles.bar, bar]} />}</View>
            <View aria-hidden style={styles.name}>
              <Text variant="tiny" centered maxFontSizeMultiplier={1.3} ink={selected ? 'main' : 'third'}>
                {name[0]}
              </Text>
              {(index === 0 || month.endsWith('-01')) && (
                <Text variant="tiny" centered maxFontSizeMultiplier={1.3} ink="third" numberOfLines={1}>
                  {`’${month.slice(2, 4)}`}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  month: { flex: 1, gap: 6 },
  name: { marginHorizontal: -8, pointerEvents: 'none' },
  plot: { height: HEIGHT, justifyContent: 'flex-end', alignItems: 'center' },
  bar: { width: '68%', maxWidth: 32, borderRadius: 5 },
});
