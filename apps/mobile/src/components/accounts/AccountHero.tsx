import { formatMoney, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { shownBalance, shownBalanceOf } from '../../features/accounts/domain/overview';
import { radius, shadow, space } from '../../theme/tokens';
import { Card } from '../kit/Card';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';
import { ACCOUNT_LOOKS, maskedNumber } from './account-looks';

export function AccountHero({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { amount, meaning } = shownBalanceOf(account);
  const posted = shownBalance(account.type, toCents(account.currentBalance));
  return (
    <Card style={styles.hero}>
      <View accessible>
        <Text variant="label" ink="second">
          {t(account.closedOn && meaning === 'available' ? 'accounts.finalBalance' : `accounts.${meaning}`)}
        </Text>
        <Money variant="hero" amount={amount} ink={meaning === 'overdrawn' ? 'error' : 'main'} />
        {account.currentBalance !== account.availableBalance && (
          <Text variant="detail" ink="second">
            {t(`accounts.beforePending.${posted.meaning}`, { amount: formatMoney(posted.amount) })}
          </Text>
        )}
        {account.balanceAsOf && (
          <Text variant="detail" ink="second">
            {t('accounts.enteredOn', { day: formatDay(account.balanceAsOf) })}
          </Text>
        )}
      </View>
      <View style={styles.pills}>
        {account.closedOn && (
          <Pill label={t('accounts.closedOn', { day: formatDay(account.closedOn) })} tone="warning" />
        )}
        <Pill label={t(`accounts.types.${account.type}`)} tone={ACCOUNT_LOOKS[account.type].tone} />
        <Pill label={maskedNumber(account)} />
        <Pill label={account.institution.name} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.sheet, padding: 18, ...shadow.hero },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
