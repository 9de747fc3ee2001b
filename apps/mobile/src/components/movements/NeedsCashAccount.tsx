import { isOpen } from '@bank/contract/accounts';
import { isBankCashAccount } from '@bank/contract/money-rules';
import type { Account } from '@bank/contract/wire/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../features/accounts/application/accounts';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';

/** Gives its form the open accounts at the bank, once it is known that one of them holds cash. */
export function NeedsCashAccount({ children }: { children: (accounts: Account[]) => ReactNode }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  if (!accounts.items) return <NotLoaded {...accounts} />;
  const atTheBank = accounts.items.filter((account) => isOpen(account) && !account.isExternal);
  if (atTheBank.some(isBankCashAccount)) return children(atTheBank);
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('movements.noSourceTitle')}
      body={t('movements.noSourceBody')}
    />
  );
}
