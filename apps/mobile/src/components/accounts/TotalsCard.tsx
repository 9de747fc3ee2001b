import { magnitude, type Cents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../features/accounts/domain/overview';
import { space } from '../../theme/tokens';
import { Card } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';
import { NetWorthLink } from '../net-worth/NetWorthLink';
import { OnItsWay } from '../outlook/OnItsWay';
import { ACCOUNT_LOOKS } from './account-looks';

function Debt({
  type,
  label,
  amount,
}: {
  type: 'credit' | 'loan';
  label: string;
  amount: Cents | undefined;
}) {
  const { t } = useTranslation();
  if (amount === undefined) return null;
  return (
    <View accessible style={styles.debt}>
      <IconTile name={ACCOUNT_LOOKS[type].icon} tone={ACCOUNT_LOOKS[type].tone} size={30} round />
      <View>
        <Text variant="caption" ink="second">
          {amount < 0 ? t(`accounts.overpaid.${type}`) : label}
        </Text>
        <Money amount={magnitude(amount)} />
      </View>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.total}>
        <View style={styles.top}>
          <View accessible style={styles.total}>
            <Text variant="label" ink="second">
              {t('accounts.totalCash')}
            </Text>
            <Money variant="hero" amount={totals.cash} ink={totals.cash < 0 ? 'error' : 'main'} />
          </View>
          <NetWorthLink />
        </View>
        <OnItsWay />
      </View>
      {(totals.creditOwed ?? totals.loansOwed) !== undefined && (
        <View style={styles.debts}>
          <Debt type="credit" label={t('accounts.creditOwed')} amount={totals.creditOwed} />
          <Debt type="loan" label={t('accounts.loansOwed')} amount={totals.loansOwed} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between' },
  total: { maxWidth: '100%', gap: 2 },
  debts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  debt: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
});
