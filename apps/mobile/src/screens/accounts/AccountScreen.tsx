import { useTranslation } from 'react-i18next';
import { AccountHero } from '../../components/accounts/AccountHero';
import { BankAccountActions } from '../../components/accounts/BankAccountActions';
import { OutsideActions } from '../../components/accounts/OutsideActions';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RefreshButton } from '../../components/feedback/refreshing';
import { SearchableList } from '../../components/history/SearchableList';
import { IconButton } from '../../components/kit/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAccount, useAccounts } from '../../features/accounts/application/accounts';
import { useHistory } from '../../features/history/application/useHistory';
import type { ScreenProps } from '../../navigation/routes';

function AccountPage({ route, navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const gone = useAccounts().items !== undefined && !account;
  const history = useHistory(accountId);
  if (gone) {
    return (
      <Screen header={<Header title={t('transactions.account')} />}>
        <EmptyState icon="wallet-outline" tone="neutral" title={t('accounts.gone')} />
      </Screen>
    );
  }
  const actions = (
    <>
      {account?.isExternal && (
        <IconButton
          icon="create-outline"
          label={t('accounts.editOutside')}
          onPress={() => navigation.navigate('OutsideAccount', { accountId })}
        />
      )}
      {account?.isExternal === false && <BankAccountActions account={account} />}
      <RefreshButton onRefresh={history.refresh} />
    </>
  );
  return (
    <Screen
      scrolls={false}
      header={<Header title={account?.nickname ?? t('transactions.account')} actions={actions} />}
    >
      <SearchableList history={history} accountName={account?.nickname}>
        {account && <AccountHero account={account} />}
        {account?.isExternal && <OutsideActions accountId={accountId} />}
      </SearchableList>
    </Screen>
  );
}

/** A tapped notification can give this screen another account, which must not inherit the search and filters. */
export const AccountScreen = (props: ScreenProps<'Account'>) => (
  <AccountPage key={props.route.params.accountId} {...props} />
);
