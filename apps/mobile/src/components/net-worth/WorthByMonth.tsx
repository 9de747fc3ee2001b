import { cents, formatMoney, toCents } from '@bank/contract/money';
import type { MonthWorth, Worth } from '@bank/contract/wire/net-worth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../core/i18n/dates';
import { MonthChart } from '../charts/MonthChart';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';

const MONTHS_SHOWN = 12;

export function WorthByMonth({ now, months }: { now: Worth; months: MonthWorth[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'netWorth' });
  const [chosen, setChosen] = useState<string>();
  const last = months.length - 1;
  const index = months.findIndex(({ month }, place) => month === chosen || place === last);
  const [before, shown] = [months[index - 1], months[index]];
  const net = toCents((index === last || !shown ? now : shown).net);
  if (!shown || last === 0) return <Money variant="hero" centered amount={net} />;

  const end = months.length - Math.floor((last - index) / MONTHS_SHOWN) * MONTHS_SHOWN;
  const bars = months.slice(0, end).slice(-MONTHS_SHOWN);
  const step = (by: number) => ({
    disabled: !months[index + by],
    onPress: () => setChosen(months[index + by]?.month),
  });
  // An account whose data starts this month is no gain or loss.
  const change =
    before?.accountsMissing === shown.accountsMissing &&
    formatMoney(cents(net - toCents(before.net)), { signed: true });
  return (
    <Card>
      <View style={styles.top}>
        <View accessible style={styles.figure}>
          <Text variant="label" ink="second">
            {index === last ? t('now') : t('endOf', { month: formatMonth(shown.month) })}
          </Text>
          <Money variant="figure" amount={net} />
        </View>
        <IconButton bare icon="chevron-back" label={t('earlier')} {...step(-1)} />
        <IconButton bare icon="chevron-forward" label={t('later')} {...step(1)} />
      </View>
      <MonthChart
        label={t('byMonth')}
        months={bars.map(({ month, net }) => ({ month, amount: toCents(net) }))}
        isSelected={(month) => month === shown.month}
        onSelect={setChosen}
      />
      {change && (
        <Text variant="detail" ink="second">
          {t('change', { amount: change })}
        </Text>
      )}
      {shown.accountsMissing > 0 && (
        <Text variant="detail" ink="warning">
          {t('missing', { count: shown.accountsMissing })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
