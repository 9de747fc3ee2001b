import { isOpen } from '@bank/contract/accounts';
import { magnitude, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCOUNT_LOOKS } from '../../components/accounts/account-looks';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { FactRow } from '../../components/kit/FactRow';
import { Money } from '../../components/kit/Money';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { OutdatedRow } from '../../components/net-worth/OutdatedRow';
import { WorthByMonth } from '../../components/net-worth/WorthByMonth';
import { refreshEverything } from '../../core/query/query-client';
import { useAccounts } from '../../features/accounts/application/accounts';
import { worthOfAccounts } from '../../features/accounts/domain/overview';
import { useOutdatedSince, useWorthByMonth } from '../../features/net-worth/application/net-worth';
import type { ScreenProps } from '../../navigation/routes';

const NO_ACCOUNTS: Account[] = [];
const sizeOf = ({ currentBalance }: Account) => magnitude(toCents(currentBalance));
const sideOf = ({ currentBalance }: Account) => (toCents(currentBalance) < 0 ? 'debts' : 'assets');

export function NetWorthScreen({ navigation }: ScreenProps<'NetWorth'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'netWorth' });
  const accounts = useAccounts().items ?? NO_ACCOUNTS;
  const months = useWorthByMonth();
  const outdatedSince = useOutdatedSince(accounts);
  const worth = worthOfAccounts(accounts);
  const largestFirst = accounts.filter(isOpen).sort((a, b) => sizeOf(b) - sizeOf(a));
  const line = (account: Account) => (
    <View key={account.id}>
      <Row
        {...ACCOUNT_LOOKS[account.type]}
        title={account.nickname}
        detail={account.institution.name}
        trailing={<Money amount={sizeOf(account)} />}
        onPress={() => navigation.navigate('Account', { accountId: account.id })}
      />
      <OutdatedRow account={account} since={outdatedSince.get(account.id)} />
    </View>
  );
  return (
    <Screen
      header={
        <>
          <Header title={t('title')} />
          <OfflineBanner />
        </>
      }
      onRefresh={refreshEverything}
    >
      <WorthByMonth now={worth} months={months.items ?? []} />
      {!months.items && <NotLoaded {...months} />}
      {(['assets', 'debts'] as const).map((side) => {
        const listed = largestFirst.filter((account) => sideOf(account) === side);
        return (
          listed.length > 0 && (
            <RowGroup key={side} caption={t(side)}>
              {listed.map(line)}
              <FactRow label={t('total')}>
                <Money variant="strong" amount={toCents(worth[side])} />
              </FactRow>
            </RowGroup>
          )
        );
      })}
      {largestFirst.some((account) => account.availableBalance !== account.currentBalance) && (
        <Text variant="detail" ink="second">
          {t('pendingLeftOut')}
        </Text>
      )}
    </Screen>
  );
}
