import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { byInstitution, shownBalanceOf } from '../../features/accounts/domain/overview';
import { useOutdatedSince } from '../../features/net-worth/application/net-worth';
import { Money } from '../kit/Money';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { OutdatedRow } from '../net-worth/OutdatedRow';
import { ACCOUNT_LOOKS, maskedNumber } from './account-looks';

function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, meaning } = shownBalanceOf(account);
  const type = t(`accounts.types.${account.type}`);
  const entered = account.balanceAsOf && t('accounts.enteredOn', { day: formatDay(account.balanceAsOf) });
  return (
    <Row
      {...ACCOUNT_LOOKS[account.type]}
      title={account.nickname}
      detail={[`${type} ${maskedNumber(account)}`, entered].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Account', { accountId: account.id })}
      trailing={
        <View style={styles.balance}>
          <Money amount={amount} ink={meaning === 'overdrawn' ? 'error' : 'main'} />
          <Text variant="caption" ink="third">
            {t(`accounts.${meaning}`)}
          </Text>
        </View>
      }
    />
  );
}

/** The open accounts, in a card for each institution. */
export function Institutions({ accounts: all }: { accounts: Account[] }) {
  const { t } = useTranslation();
  const outdatedSince = useOutdatedSince(all);
  return byInstitution(all).map(({ institution: { id, name }, accounts, isNamesake }) => (
    <RowGroup key={id} caption={isNamesake ? t('accounts.namesake', { name }) : name}>
      {accounts.map((account) => (
        <View key={account.id}>
          <AccountRow account={account} />
          <OutdatedRow account={account} since={outdatedSince.get(account.id)} />
        </View>
      ))}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({ balance: { alignItems: 'flex-end', gap: 2 } });
