import { formatMoney, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { shownBalance, shownBalanceOf } from '../../features/accounts/domain/overview';
import { space } from '../../theme/tokens';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';
import { ACCOUNT_LOOKS, maskedNumber } from './account-looks';

/** Kept low, so that the transactions get the screen. */
export function AccountHero({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { amount, meaning } = shownBalanceOf(account);
  const posted = shownBalance(account.type, toCents(account.currentBalance));
  return (
    <View accessible>
      <View style={styles.line}>
        <Text variant="label" ink="second">
          {t(account.closedOn && meaning === 'available' ? 'accounts.finalBalance' : `accounts.${meaning}`)}
        </Text>
        <Text variant="detail" ink="second" style={styles.institution}>
          {account.institution.name}
        </Text>
      </View>
      <View style={styles.line}>
        <Money variant="figure" amount={amount} ink={meaning === 'overdrawn' ? 'error' : 'main'} />
        <View style={styles.pills}>
          {account.closedOn && (
            <Pill label={t('accounts.closedOn', { day: formatDay(account.closedOn) })} tone="warning" />
          )}
          <Pill label={t(`accounts.types.${account.type}`)} tone={ACCOUNT_LOOKS[account.type].tone} />
          <Pill label={maskedNumber(account)} />
        </View>
      </View>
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
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  institution: { maxWidth: '100%' },
  pills: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
