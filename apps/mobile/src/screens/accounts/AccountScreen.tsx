import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountHero } from '../../components/accounts/AccountHero';
import { OfflineNotice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { SearchField } from '../../components/inputs/SearchField';
import { Button } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useDebounced } from '../../core/useDebounced';
import { refreshAccounts, useAccount } from '../../features/accounts/application/accounts';
import { useTransactions } from '../../features/transactions/application/useTransactions';
import type { ScreenProps } from '../../navigation/routes';

const SEARCH_DELAY_MS = 120;

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim(), SEARCH_DELAY_MS);
  const list = useTransactions(useMemo(() => ({ accountId, q: query || undefined }), [accountId, query]));
  const refresh = () => Promise.all([refreshAccounts(), list.refresh()]);
  const actions = (
    <>
      {account?.isExternal && (
        <IconButton
          icon="create-outline"
          label={t('accounts.editOutside')}
          onPress={() => navigation.navigate('OutsideAccount', { accountId })}
        />
      )}
      <RefreshButton onRefresh={refresh} />
    </>
  );
  return (
    <Screen
      scrolls={false}
      header={<Header title={account?.nickname ?? t('transactions.account')} actions={actions} />}
    >
      <OfflineBanner updatedAt={list.updatedAt} />
      <TransactionList list={list} query={query} onRefresh={refresh}>
        {account && <AccountHero account={account} />}
        {account?.isExternal && (
          <>
            <OfflineNotice />
            <Button
              variant="secondary"
              icon="add"
              label={t('transactions.add')}
              needsConnection
              onPress={() => navigation.navigate('ManualTransaction', { accountId })}
            />
          </>
        )}
        <SearchField
          label={t('transactions.search')}
          placeholder={t('transactions.searchHint')}
          value={typed}
          onChangeText={setTyped}
        />
      </TransactionList>
    </Screen>
  );
}
